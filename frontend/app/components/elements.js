// What the kit is drawn with. A `Box` only lays out: what must be measured, dragged or placed over others needs a View.
export { Pressable as PressBox, Text as TextBox, View as Box } from 'react-native';
