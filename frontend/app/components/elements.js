import { Pressable } from 'react-native';

// What the kit is drawn with. What is dragged, or must know its own size, needs a View.
export { FlatList as ListBox, ScrollView as ScrollBox, Text as TextBox, View as Box } from 'react-native';

export function PressBox({ className, ...props }) {
    return <Pressable className={`active:opacity-60 ${className}`} {...props} />;
}

/** Resolves with how far one Box stands below the top of another that holds it. */
export const offsetIn = (holder, box) => new Promise((resolve) => box.measureLayout(holder, (x, y) => resolve(y)));

export const scrollTo = (scrollBox, y) => scrollBox.scrollTo({ y });
