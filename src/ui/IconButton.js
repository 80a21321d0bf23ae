import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@src/theme/metrics';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, color, style, ...props }) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
