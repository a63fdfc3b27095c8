import {StyleSheet, Switch, View} from 'react-native';
import {useColors} from '../../helpers/theme';

/** The platform's switch as a picture: the surrounding row handles input. */
export const SwitchIndicator = ({isOn}: {isOn: boolean}) => {
  const colors = useColors();

  return (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={isOn}
        thumbColor={colors.white}
        trackColor={{false: colors.outline, true: colors.accent}}
      />
    </View>
  );
};

const styles = StyleSheet.create({indicator: {pointerEvents: 'none'}});
