// Serves the demo. With --phone it listens on the local network and starts Expo's development server beside it.
import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { DEMO_SIGN_IN, startDemo } from '../demo/startDemo.js';
import { expoCommand } from './lib/expo.js';

const { phone, fresh } = parseArgs({ options: { phone: { type: 'boolean' }, fresh: { type: 'boolean' } } }).values;

const server = await startDemo({ fresh, host: phone ? '0.0.0.0' : undefined }).catch((fault) => {
    console.error(`The demo could not start: ${fault.message}`);
    process.exit(1);
});
console.log(`The demo is running at ${server.url}`);
console.log(`Sign in as ${DEMO_SIGN_IN.email} with the password ${DEMO_SIGN_IN.password}`);

function startExpo() {
    console.log('It speaks plain HTTP on your local network, so enter no real customers or passwords.');
    console.log('On an iPhone, log in to Expo Go and, in frontend/, with "npx expo login", as the same user.');
    const [args, options] = expoCommand(['start'], { EXPO_PUBLIC_API_PORT: new URL(server.url).port });
    return spawn(process.execPath, args, { ...options, stdio: 'inherit' }).on('exit', async (code) => {
        await server.close();
        process.exit(code);
    });
}

const expo = phone ? startExpo() : null;
closeWithGrace(async ({ err: fault }) => {
    if (fault) console.error(fault.stack);
    expo?.kill();
    await server.close();
});
