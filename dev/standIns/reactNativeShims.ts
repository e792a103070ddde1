/** Defines the React Native functions that the app calls and react-native-web lacks. */
import { Appearance, TextInput } from 'react-native';

// BottomSheetTextInput calls this on blur.
Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });

// A page has no system alerts or pickers to restyle.
Object.assign(Appearance, { setColorScheme: () => {} });

// Unlike a phone, a browser scrolls a focused input into view, which displaces a sheet that is still sliding in.
const { focus } = HTMLElement.prototype;
HTMLElement.prototype.focus = function (options) {
  focus.call(this, { preventScroll: this.closest('[role=dialog]') !== null, ...options });
};
