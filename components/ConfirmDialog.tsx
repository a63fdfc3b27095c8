import {Modal, ScrollView, View} from 'react-native';
import {createThemedStyles, SIZES, useThemedStyles} from '../helpers/theme';
import {AppText} from './AppText';
import {Button} from './Button';

interface ConfirmDialogProps {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export const ConfirmDialog = ({
  title,
  body,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) => {
  const styles = useThemedStyles(themedStyles);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onCancel}>
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}>
        <View style={styles.dialog}>
          <AppText variant="heading" role="heading" isCentered>
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered style={styles.body}>
            {body}
          </AppText>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
          <Button variant="text" label={cancelLabel} onPress={onCancel} />
        </View>
      </ScrollView>
    </Modal>
  );
};

const themedStyles = createThemedStyles(colors => ({
  scrim: {backgroundColor: colors.scrim},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: 8,
    padding: 24,
    paddingBottom: 12,
    borderRadius: SIZES.tileRadius,
    backgroundColor: colors.surface,
  },
  body: {marginBottom: 12},
}));
