import {StyleSheet} from 'react-native';
import {AppText} from '../AppText';

export const GroupTitle = ({text}: {text: string}) => (
  <AppText
    variant="label"
    color="textSecondary"
    role="heading"
    style={styles.title}>
    {text}
  </AppText>
);

const styles = StyleSheet.create({
  title: {paddingHorizontal: 4, paddingTop: 4, paddingBottom: 8},
});
