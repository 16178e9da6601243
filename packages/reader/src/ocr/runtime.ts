import type { InferenceSession, Tensor } from 'onnxruntime-web';

/** The part of ONNX Runtime that its native and WebAssembly builds share. */
export interface OcrRuntime {
  name: RuntimeName;
  InferenceSession: typeof InferenceSession;
  Tensor: typeof Tensor;
}

export type RuntimeName = 'native' | 'wasm';

// Held in a variable so that type checks and bundles pass where the optional package is absent.
const NATIVE_PACKAGE: string = 'onnxruntime-node';

/** The native build where it is installed and loads, and otherwise the WebAssembly one. */
export async function loadRuntime(preferred: RuntimeName = 'native'): Promise<OcrRuntime> {
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const native: OcrRuntime | undefined =
    preferred === 'native' ? await import(NATIVE_PACKAGE).catch(() => undefined) : undefined;
  if (native) return { name: 'native', InferenceSession: native.InferenceSession, Tensor: native.Tensor };
  const wasm = await import('onnxruntime-web');
  wasm.env.wasm.numThreads = 1;
  return { name: 'wasm', InferenceSession: wasm.InferenceSession, Tensor: wasm.Tensor };
}
