import { ScrollBox } from './elements';

// A browser makes room for the keyboard by itself, so the web does without the native library and its animation engine.

export function KeyboardRoom({ scrollProps, footer, children }) {
    return (
        <>
            {scrollProps ? (
                <ScrollBox className="[contain:strict]" {...scrollProps}>
                    {children}
                </ScrollBox>
            ) : (
                children
            )}
            {footer}
        </>
    );
}

export const useKeyboardHeight = () => 0;

export const useIsKeyboardOpen = () => false;
