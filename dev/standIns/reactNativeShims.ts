/** Defines the React Native functions that the app calls and react-native-web lacks. */
import { TextInput } from 'react-native';

// BottomSheetTextInput calls this on blur.
Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });
