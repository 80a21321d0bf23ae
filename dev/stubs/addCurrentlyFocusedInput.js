import { TextInput } from 'react-native';

/**
 * Adds React Native's `TextInput.State.currentlyFocusedInput`, which BottomSheetTextInput calls on
 * blur. react-native-web has it only under its former name.
 */
export function addCurrentlyFocusedInput() {
  TextInput.State.currentlyFocusedInput ??= () => TextInput.State.currentlyFocusedField();
}
