import { setWasmUrl } from '@lottiefiles/dotlottie-react';

// The player would otherwise fetch its engine from a public CDN.
setWasmUrl('/dotlottie-player.wasm');

export { default as LottieView } from 'lottie-react-native';
