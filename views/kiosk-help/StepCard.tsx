import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {RowLayout} from '../../components/forms/RowLayout';
import {createThemedStyles, SIZES, useThemedStyles} from '../../helpers/theme';

interface StepCardProps extends PropsWithChildren {
  stepNumber: number;
  title: string;
  description: string;
}

/** `children` is the step's illustration. */
export const StepCard = ({
  stepNumber,
  title,
  description,
  children,
}: StepCardProps) => {
  const styles = useThemedStyles(themedStyles);
  const numberBadge = (
    <View style={styles.numberBadge}>
      <AppText variant="label" color="onAccent" allowFontScaling={false}>
        {stepNumber}
      </AppText>
    </View>
  );

  return (
    <View style={styles.card} accessible>
      <View style={styles.illustration} aria-hidden>
        {children}
      </View>
      <RowLayout content={{leading: numberBadge, title, description}} />
    </View>
  );
};

const themedStyles = createThemedStyles(colors => ({
  card: {borderRadius: SIZES.cardRadius, overflow: 'hidden'},
  illustration: {
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentContainer,
  },
  numberBadge: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: colors.accent,
  },
}));
