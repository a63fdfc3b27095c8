import {useAnnouncement} from '../../helpers/useAnnouncement';
import {AppText} from '../AppText';

export const ErrorText = ({
  text,
  isCentered,
}: {
  text: string;
  isCentered?: boolean;
}) => {
  useAnnouncement(text);

  return (
    <AppText
      variant="label"
      color="danger"
      role="alert"
      isCentered={isCentered}>
      {text}
    </AppText>
  );
};
