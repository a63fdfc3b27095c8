import {useFormik} from 'formik';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {object, string} from 'yup';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {commonMessages} from '../../components/messages';
import {IdentityCard} from '../../components/profile/IdentityCard';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {PROFILE_COLORS} from '../../domain/profile';
import {getProfileNameError} from '../../domain/profileName';
import {usePopScreenWhen} from '../../helpers/usePopScreenWhen';
import {useServices} from '../../services/services';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectProfiles} from '../../store/profiles';
import {selectIsPlusActive} from '../../store/selectors';
import {createProfile} from '../../store/thunks/profiles';
import {messages} from './messages';

const validationSchema = object({
  name: string().test((name = '') => getProfileNameError(name) === null),
  color: string().oneOf(PROFILE_COLORS),
});

export const NewProfileScreen = () => {
  const {formatMessage} = useIntl();
  const {navigator} = useServices();
  const dispatch = useStoreDispatch();
  const isPlusActive = useStoreSelector(selectIsPlusActive);
  const [isCancelled, setIsCancelled] = useState(false);
  usePopScreenWhen(isCancelled || !isPlusActive);
  const usedColors = useStoreSelector(selectProfiles).map(
    profile => profile.color,
  );
  const unusedColor = PROFILE_COLORS.find(color => !usedColors.includes(color));

  const form = useFormik<{name: string; color: string}>({
    initialValues: {name: '', color: unusedColor ?? PROFILE_COLORS[0]},
    validationSchema,
    onSubmit: ({name, color}) => {
      const profileId = dispatch(createProfile(name, color));
      navigator.popScreen();
      navigator.pushScreen('ProfileEditor', {profileId});
    },
  });

  const submitOnce = () => {
    if (!form.isSubmitting) {
      form.submitForm();
    }
  };

  return (
    <Screen title={formatMessage(messages.title)}>
      <ScrollContent>
        <IdentityCard
          name={form.values.name}
          color={form.values.color}
          showsNameError={form.submitCount > 0 || form.values.name !== ''}
          autoFocus
          onNameChange={name => form.setFieldValue('name', name)}
          onNameSubmit={submitOnce}
          onColorChange={color => form.setFieldValue('color', color)}
        />
        <AppText variant="caption" color="textSecondary" isCentered>
          {formatMessage(messages.nextStep)}
        </AppText>
        <Button label={formatMessage(messages.save)} onPress={submitOnce} />
        <Button
          variant="text"
          label={formatMessage(commonMessages.cancel)}
          onPress={() => setIsCancelled(true)}
        />
      </ScrollContent>
    </Screen>
  );
};
