export const pickFile = () =>
    new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.onchange = input.oncancel = () => resolve(input.files[0] ?? null);
        input.click();
    });
