import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useWindowLayout} from '../helpers/useWindowLayout';
import {AppText} from './AppText';
import {Owl, type OwlVariant} from './illustrations/Owl';

interface OwlMessageProps extends PropsWithChildren {
  owl: OwlVariant;
  title: string;
  body?: string;
  /** A smaller owl and title, for a screen with more content. */
  isCompact?: boolean;
}

/** The mascot above a title, centred in the available height. */
export const OwlMessage = ({
  owl,
  title,
  body,
  isCompact = false,
  children,
}: OwlMessageProps) => {
  const {isShort, isPhoneLandscape} = useWindowLayout();
  const isSmall = isCompact || isShort;
  const portraitOwlSize = isSmall ? 108 : 164;

  return (
    <View style={styles.message}>
      <Owl variant={owl} size={isPhoneLandscape ? 72 : portraitOwlSize} />
      <AppText
        variant={isSmall ? 'heading' : 'title'}
        role="heading"
        isCentered>
        {title}
      </AppText>
      {body && (
        <AppText color="textSecondary" isCentered>
          {body}
        </AppText>
      )}
      {children && <View style={styles.details}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 8,
  },
  details: {alignSelf: 'stretch', gap: 12, paddingTop: 12},
});
