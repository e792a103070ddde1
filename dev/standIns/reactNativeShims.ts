/** Defines the React Native functions that the app calls and react-native-web lacks. */
import { Appearance, TextInput } from 'react-native';

// BottomSheetTextInput calls this on blur.
Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });

// A page has no system alerts or pickers to restyle.
Object.assign(Appearance, { setColorScheme: () => {} });
