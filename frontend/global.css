@tailwind base;
@tailwind components;
@tailwind utilities;

/* React Native's own defaults, for components/elements.web.js. */
@layer components {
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
        line-height: normal;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
    }
}
