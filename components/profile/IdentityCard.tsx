import {useIntl} from 'react-intl';
import {TextInput, View} from 'react-native';
import {
  getProfileNameError,
  getProfileNameLength,
  MAX_PROFILE_NAME_LENGTH,
} from '../../domain/profileName';
import {
  createThemedStyles,
  FONTS,
  SIZES,
  useThemedStyles,
} from '../../helpers/theme';
import {useStoreDispatch} from '../../store/hooks';
import {recordGateInput} from '../../store/thunks/gate';
import {AppText} from '../AppText';
import {ErrorText} from '../forms/ErrorText';
import {ColorPicker} from './ColorPicker';
import {messages} from './messages';
import {ProfileAvatar} from './ProfileAvatar';

interface IdentityCardProps {
  name: string;
  color: string;
  showsNameError: boolean;
  autoFocus?: boolean;
  onNameChange: (name: string) => void;
  onNameSubmit?: () => void;
  onColorChange: (color: string) => void;
}

/** A profile's name field and colour choice. */
export const IdentityCard = ({
  name,
  color,
  showsNameError,
  autoFocus,
  onNameChange,
  onNameSubmit,
  onColorChange,
}: IdentityCardProps) => {
  const {formatMessage} = useIntl();
  const dispatch = useStoreDispatch();
  const styles = useThemedStyles(themedStyles);
  const error = showsNameError ? getProfileNameError(name) : null;

  const changeName = (text: string) => {
    // The keyboard is a separate window whose touches the screen does not receive.
    dispatch(recordGateInput());
    onNameChange(text);
  };

  return (
    <View style={styles.card}>
      <View style={styles.nameRow}>
        <ProfileAvatar name={name} color={color} size={64} />
        <View style={styles.field}>
          <View style={styles.labelRow} aria-hidden>
            <AppText variant="caption" color="textSecondary">
              {formatMessage(messages.name)}
            </AppText>
            <AppText
              variant="caption"
              color={error ? 'danger' : 'textSecondary'}>
              {`${getProfileNameLength(name)}/${MAX_PROFILE_NAME_LENGTH}`}
            </AppText>
          </View>
          <TextInput
            aria-label={formatMessage(messages.name)}
            value={name}
            onChangeText={changeName}
            onSubmitEditing={onNameSubmit}
            autoFocus={autoFocus}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            maxFontSizeMultiplier={SIZES.maxFontScale}
            style={[styles.input, error && styles.invalidInput]}
          />
          {error && (
            <ErrorText
              text={formatMessage(messages[`${error}NameError`], {
                maxLength: MAX_PROFILE_NAME_LENGTH,
              })}
            />
          )}
        </View>
      </View>
      <ColorPicker value={color} onChange={onColorChange} />
    </View>
  );
};

const themedStyles = createThemedStyles(colors => ({
  card: {
    paddingBottom: 12,
    borderRadius: SIZES.cardRadius,
    backgroundColor: colors.surface,
  },
  nameRow: {flexDirection: 'row', gap: 16, padding: 16},
  field: {flex: 1},
  labelRow: {flexDirection: 'row', justifyContent: 'space-between'},
  input: {
    minHeight: SIZES.touchTarget,
    padding: 0,
    borderBottomWidth: 2,
    borderColor: colors.accent,
    color: colors.textPrimary,
    fontFamily: FONTS.bold,
    fontSize: 20,
  },
  invalidInput: {marginBottom: 8, borderColor: colors.danger},
}));
