import protos, { type onnx as Onnx } from 'onnx-proto';

const { onnx } = protos;
type Node = Onnx.INodeProto;

/**
 * PP-OCRv4 was exported with eight small steps after most convolutions: a scale and shift, a hard swish
 * spelt out, and another scale and shift. ONNX Runtime fuses none of them, and they take nearly half of
 * its time. This gives the same function in fewer steps.
 */
export function fuseLayers(bytes: Uint8Array): Uint8Array {
  const model = onnx.ModelProto.decode(bytes);
  const graph = new Graph(model.graph as Onnx.GraphProto);
  for (const conv of graph.nodes.filter((node) => node.opType === 'Conv' && node.input?.length === 3)) {
    if (!foldScaleAfter(graph, conv)) continue;
    const activation = shortenHardSwish(graph, conv);
    if (activation) foldScaleBefore(graph, activation, graph.values(conv.input?.[2]).length);
  }
  freeHeight(graph);
  return onnx.ModelProto.encode(model).finish();
}

/** The recogniser was trained on strips of 32, 48 and 64 pixels, and exported for 48 alone. */
function freeHeight(graph: Graph): void {
  const pooling = graph.nodes.find((node) => node.opType === 'AveragePool');
  if (!pooling) return;
  const ints = (name: string, values: number[]): Onnx.IAttributeProto => ({
    name,
    type: onnx.AttributeProto.AttributeType.INTS,
    ints: values,
  });
  const columns = {
    opType: 'ReduceMean',
    input: pooling.input,
    output: ['columns'],
    attribute: [ints('axes', [2])],
  };
  graph.nodes.splice(graph.nodes.indexOf(pooling), 0, columns);
  Object.assign(pooling, {
    input: columns.output,
    attribute: [ints('kernel_shape', [1, 2]), ints('strides', [1, 2])],
  });
  graph.inputShape[2] = { dimParam: 'height' };
}

function foldScaleAfter(graph: Graph, conv: Node): boolean {
  const affine = graph.affineAfter(conv);
  if (!affine) return false;
  graph.rewrite(conv.input?.[1], (weights) => weights.map((weight) => weight * affine.scale));
  graph.rewrite(conv.input?.[2], (biases) => biases.map((bias) => bias * affine.scale + affine.shift));
  conv.output = affine.add.output;
  graph.remove(affine.multiply, affine.add);
  return true;
}

/** `x * clip(x + 3, 0, 6) / 6` is `x * HardSigmoid(x)`. Returns the product. */
function shortenHardSwish(graph: Graph, conv: Node): Node | undefined {
  const add = graph.readersOf(conv).find((node) => node.opType === 'Add');
  const clip = graph.next(add, 'Clip');
  const product = graph.next(clip, 'Mul');
  const divide = graph.next(product, 'Div');
  if (!add || !clip || !product || !divide) return undefined;
  Object.assign(clip, {
    opType: 'HardSigmoid',
    input: conv.output,
    attribute: [{ name: 'alpha', type: onnx.AttributeProto.AttributeType.FLOAT, f: 1 / 6 }],
  });
  product.output = divide.output;
  graph.remove(add, divide);
  return product;
}

function foldScaleBefore(graph: Graph, activation: Node, channels: number): void {
  const affine = graph.affineAfter(activation);
  if (!affine) return;
  const { scale, shift, multiply, add } = affine;
  const conv = graph.next(add, 'Conv');
  const [, weightsName, biasesName] = conv?.input ?? [];
  if (biasesName && graph.values(weightsName).length === channels * graph.values(biasesName).length) {
    const weights = graph.values(weightsName);
    const total = (filter: number): number =>
      weights.subarray(filter * channels, (filter + 1) * channels).reduce((sum, weight) => sum + weight);
    graph.rewrite(biasesName, (biases) => biases.map((bias, filter) => bias + shift * total(filter)));
    graph.rewrite(weightsName, () => weights.map((weight) => weight * scale));
    activation.output = add.output;
    graph.remove(multiply, add);
    return;
  }
  // A padded convolution cannot absorb a shift. As a convolution of its own, it at least keeps the
  // runtime in its fast memory layout.
  Object.assign(add, {
    opType: 'Conv',
    input: [
      activation.output?.[0],
      graph.addFilled([channels, 1, 1, 1], scale),
      graph.addFilled([channels], shift),
    ],
    attribute: [{ name: 'group', type: onnx.AttributeProto.AttributeType.INT, i: channels }],
  });
  graph.remove(multiply);
}

class Graph {
  private readonly constants = new Map<string | undefined, Onnx.ITensorProto>();

  constructor(private readonly proto: Onnx.GraphProto) {
    for (const { opType, output, attribute } of proto.node) {
      const tensor = attribute?.[0]?.t;
      if (opType === 'Constant' && tensor) this.constants.set(output?.[0], tensor);
    }
  }

  get nodes(): Node[] {
    return this.proto.node;
  }

  get inputShape(): Onnx.TensorShapeProto.IDimension[] {
    return this.proto.input[0]?.type?.tensorType?.shape?.dim ?? [];
  }

  readersOf(node: Node | undefined): Node[] {
    return this.nodes.filter(({ input }) => input?.includes(node?.output?.[0] ?? '?'));
  }

  /** The one reader of a node's output, if it is of this type. */
  next(node: Node | undefined, opType: string): Node | undefined {
    const [reader, ...others] = this.readersOf(node);
    return reader?.opType === opType && others.length === 0 ? reader : undefined;
  }

  affineAfter(node: Node): { multiply: Node; add: Node; scale: number; shift: number } | undefined {
    const multiply = this.next(node, 'Mul');
    const add = this.next(multiply, 'Add');
    const [scale, shift] = [this.values(multiply?.input?.[0]), this.values(add?.input?.[1])];
    if (!multiply || !add || scale.length !== 1 || shift.length !== 1) return undefined;
    return { multiply, add, scale: scale[0] ?? 1, shift: shift[0] ?? 0 };
  }

  values(name: string | undefined): Float32Array {
    return new Float32Array(new Uint8Array(this.constants.get(name)?.rawData ?? []).buffer);
  }

  rewrite(name: string | undefined, change: (values: Float32Array) => Float32Array): void {
    const tensor = this.constants.get(name);
    if (tensor) tensor.rawData = new Uint8Array(change(this.values(name)).buffer);
  }

  addFilled(dims: [number, ...1[]], value: number): string {
    const name = `fused.${this.proto.initializer.length}`;
    const rawData = new Uint8Array(new Float32Array(dims[0]).fill(value).buffer);
    this.proto.initializer.push({ name, dims, dataType: onnx.TensorProto.DataType.FLOAT, rawData });
    return name;
  }

  remove(...nodes: Node[]): void {
    this.proto.node = this.nodes.filter((node) => !nodes.includes(node));
  }
}
