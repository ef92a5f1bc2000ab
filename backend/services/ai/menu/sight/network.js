import { readFile } from 'node:fs/promises';
import { env, InferenceSession, Tensor } from 'onnxruntime-web';

// A second thread spins while it waits, which doubles the processor time and slows a reading on a busy server.
env.wasm.numThreads = 1;
env.logLevel = 'error';

/** A PP-OCR model as a function from a picture to its output tensor. The model is loaded on first use. */
export function network(path) {
    let loading;
    return async ({ data, width, height }) => {
        loading ??= readFile(path).then((model) => InferenceSession.create(model, { logSeverityLevel: 3 }));
        const session = await loading;
        const area = width * height;
        const planes = new Float32Array(area * 3);
        // The models were trained on blue, green and red planes running from -1 to 1.
        for (let plane = 0; plane < 3; plane += 1) {
            for (let at = 0; at < area; at += 1) planes[plane * area + at] = data[at * 3 + 2 - plane] / 127.5 - 1;
        }
        const outputs = await session.run({ [session.inputNames[0]]: new Tensor(planes, [1, 3, height, width]) });
        return outputs[session.outputNames[0]];
    };
}
