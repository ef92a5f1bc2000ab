// A screen has hundreds of these. react-native-web gives each a dozen hooks and a layer to paint, which they never use.
// Their classes are in global.css.

export function Box({ className = '', testID, ...props }) {
    return <div className={`web-box ${className}`} data-testid={testID} {...props} />;
}

export function TextBox({ className = '', cssInterop, allowFontScaling, selectable, ...props }) {
    const Tag = props.role === 'heading' ? `h${props['aria-level']}` : 'div';
    return (
        <Tag dir="auto" className={`web-text ${selectable === false ? 'select-none' : ''} ${className}`} {...props} />
    );
}

export function PressBox({ className = '', onPress, ...props }) {
    function press(event) {
        // As on a phone, only the innermost control is pressed.
        event.stopPropagation();
        onPress(event);
    }
    return <button type="button" className={`web-box touch-manipulation ${className}`} onClick={press} {...props} />;
}
