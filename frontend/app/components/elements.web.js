import { memo, startTransition, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

// A screen has hundreds of these. react-native-web gives each a dozen hooks and a layer to paint, which they never use.
// Their classes are in global.css.

export function Box({ className = '', testID, collapsable, ...props }) {
    return <div className={`web-box ${className}`} data-testid={testID} {...props} />;
}

export function TextBox({ className = '', cssInterop, allowFontScaling, selectable, ...props }) {
    const Tag = props.role === 'heading' ? `h${props['aria-level']}` : 'div';
    return <Tag className={`web-text ${selectable === false ? 'select-none' : ''} ${className}`} {...props} />;
}

export function PressBox({ className = '', onPress, ...props }) {
    function press(event) {
        // As on a phone, only the innermost control is pressed.
        event.stopPropagation();
        onPress(event);
    }
    return <button type="button" className={`web-box web-press ${className}`} onClick={press} {...props} />;
}

export function ScrollBox(props) {
    const { ref, horizontal, className = '', contentContainerClassName = '', keyboardDismissMode, onScroll } = props;
    const way = horizontal ? 'flex-row overflow-x-auto [scrollbar-width:none]' : 'overflow-y-auto overflow-x-hidden';
    return (
        <div
            ref={ref}
            className={`web-box web-scroll ${way} ${className}`}
            onScroll={onScroll}
            onTouchMove={keyboardDismissMode && Keyboard.dismiss}
        >
            <div className={`web-box ${horizontal ? 'flex-row' : ''} ${contentContainerClassName}`}>
                {props.children}
            </div>
        </div>
    );
}

const Row = memo(function Row({ renderItem, item, index }) {
    return renderItem({ item, index });
});

/** Draws rows as the list is scrolled towards them, and leaves those above in place. */
export function ListBox({
    data,
    renderItem,
    keyExtractor,
    initialNumToRender: batch,
    ListHeaderComponent: header,
    ListEmptyComponent: empty,
    ListFooterComponent: footer,
    ...scrollProps
}) {
    const scroller = useRef(null);
    const end = useRef(null);
    const [count, setCount] = useState(batch);
    if (count > Math.max(batch, data.length)) setCount(Math.max(batch, data.length));

    useEffect(() => {
        if (count >= data.length) return undefined;
        const drawMore = () => startTransition(() => setCount(count + batch));
        const watcher = new IntersectionObserver((seen) => seen.at(-1).isIntersecting && drawMore(), {
            root: scroller.current,
            rootMargin: '100% 0px',
        });
        watcher.observe(end.current);
        return () => watcher.disconnect();
    }, [count, batch, data.length]);

    return (
        <ScrollBox ref={scroller} {...scrollProps}>
            {header}
            {data.length === 0 && empty}
            {data.slice(0, count).map((item, index) => (
                <Row key={keyExtractor(item, index)} renderItem={renderItem} item={item} index={index} />
            ))}
            <div ref={end} />
            {footer}
        </ScrollBox>
    );
}

export const offsetIn = (holder, box) => box.getBoundingClientRect().top - holder.getBoundingClientRect().top;

export const scrollTo = (scrollBox, top) => scrollBox.scrollTo({ top, behavior: 'smooth' });
