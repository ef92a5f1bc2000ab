@tailwind base;
@tailwind components;
@tailwind utilities;

/* For the web twins of components/elements.js and navigation/navigators.js. */
@layer components {
    /* React Native's own defaults. */
    .web-box,
    .web-text {
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid;
        background: none;
    }
    .web-box {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
    }
    .web-text {
        font-weight: normal;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
    }

    .web-scroll {
        flex-grow: 1;
        flex-shrink: 1;
    }

    .web-press {
        cursor: pointer;
        touch-action: manipulation;
    }
    /* Fading it, as a phone does, would lay the screen out again before the tap is heard. */
    .web-press:enabled:active {
        box-shadow: inset 0 0 0 100vmax rgb(128 128 128 / 30%);
    }

    .web-screen {
        position: absolute;
        inset: 0;
        z-index: 1;
        contain: strict;
    }
    .web-screen[aria-hidden='true'] {
        z-index: 0;
        content-visibility: hidden;
    }
    @supports not (content-visibility: hidden) {
        .web-screen[aria-hidden='true'] {
            display: none;
        }
    }
}
