import proto from "onnx-proto";

type Graph = proto.onnx.IGraphProto;
type Node = proto.onnx.INodeProto;
const { AttributeProto, TensorProto } = proto.onnx;

const TILE = 32;
/** Narrower kernels are quicker as they are. */
const WIDE_KERNEL = 7;

const count = (length: number) => Array.from({ length }, (_, index) => index);
const setting = (node: Node, name: string) =>
  Number(node.attribute?.find((attribute) => attribute.name === name)?.ints?.[0]);

/**
 * A tile's Fourier transform as real products, three for each complex one. Each product has a
 * weight for every step of the signal, of the kernel and of the result.
 */
const PRODUCTS = count(TILE / 2 + 1).flatMap((bin) => {
  const wave = (cosine: number, sine: number) =>
    count(TILE).map((step) => {
      const angle = (2 * Math.PI * bin * step) / TILE;
      return cosine * Math.cos(angle) + sine * Math.sin(angle);
    });
  const gain = 2 / TILE;
  if (bin % (TILE / 2) === 0) {
    return [{ signal: wave(1, 0), kernel: wave(1, 0), result: wave(gain / 2, 0) }];
  }
  return [
    { signal: wave(1, -1), kernel: wave(1, 0), result: wave(gain, -gain) },
    { signal: wave(1, 0), kernel: wave(-1, 1), result: wave(0, -gain) },
    { signal: wave(0, -1), kernel: wave(1, 1), result: wave(-gain, 0) },
  ];
});

function tiledConvolution(convolution: Node, graph: Graph): Node[] {
  const [signal, kernel, bias] = convolution.input ?? [];
  const width = setting(convolution, "kernel_shape");
  const dilation = setting(convolution, "dilations");
  const hop = TILE - width + 1;
  const nodes: Node[] = [];
  let names = 0;
  const newName = () => `${convolution.name}/tiled_${names++}`;
  const apply = (opType: string, ...input: string[]) => {
    const name = newName();
    nodes.push({ opType, input, output: [name] });
    return name;
  };
  const transpose = (input: string, ints: number[], name = newName()) => {
    const attribute = [{ name: "perm", type: AttributeProto.AttributeType.INTS, ints }];
    nodes.push({ opType: "Transpose", input: [input], output: [name], attribute });
    return name;
  };
  const constant = (tensor: proto.onnx.ITensorProto, name = newName()) => {
    graph.initializer?.push({ ...tensor, name });
    return name;
  };
  const integers = (int64Data: number[], dims = [int64Data.length]) =>
    constant({ dataType: TensorProto.DataType.INT64, int64Data, dims });
  const matrix = (rows: number[][]) =>
    constant({
      dataType: TensorProto.DataType.FLOAT,
      floatData: rows.flat(),
      dims: [rows.length, rows[0].length],
    });
  const reshape = (input: string, ...shape: number[]) => apply("Reshape", input, integers(shape));
  const channels = Number(graph.initializer?.find(({ name }) => name === bias)?.dims?.[0]);
  const transform = (rows: number[][], input: string) =>
    reshape(apply("MatMul", matrix(rows), reshape(input, 0, -1)), 0, -1, channels);

  const byTime = transpose(reshape(signal, channels, -1), [1, 0]);
  const length = apply("Gather", apply("Shape", byTime), integers([0], []));
  const margins = integers([setting(convolution, "pads"), 0, TILE * dilation, 0]);
  // A dilated kernel sees `dilation` interleaved signals, and each gets tiles of its own.
  const positions = apply(
    "Add",
    integers(count(TILE * dilation), [TILE, 1, dilation]),
    reshape(apply("Range", integers([0], []), length, integers([hop * dilation], [])), -1, 1)
  );
  const tiles = apply("Gather", apply("Pad", byTime, margins), positions);
  const signalRows = PRODUCTS.map((product) => product.signal);
  const kernelRows = PRODUCTS.map((product) => product.kernel.slice(0, width));
  const resultRows = count(hop).map((step) => PRODUCTS.map((product) => product.result[step]));
  const products = apply(
    "MatMul",
    transform(signalRows, tiles),
    transform(kernelRows, transpose(kernel, [2, 1, 0]))
  );
  const results = reshape(transform(resultRows, products), hop, -1, dilation * channels);
  const joined = reshape(transpose(results, [1, 0, 2]), 1, -1, channels);
  const trimmed = apply("Slice", joined, integers([0]), reshape(length, 1), integers([1]));
  transpose(apply("Add", trimmed, bias), [0, 2, 1], convolution.output?.[0]);
  return nodes;
}

/**
 * The wide convolutions of Kokoro's residual blocks take two thirds of its time. Multiplying
 * spectra a tile at a time gives the same samples with a third of the arithmetic.
 */
export function speedUpConvolutions(graph: Graph) {
  graph.node = graph.node?.flatMap((node) => {
    const isWide =
      /\/convs\d/.test(node.name ?? "") && setting(node, "kernel_shape") >= WIDE_KERNEL;
    return isWide ? tiledConvolution(node, graph) : [node];
  });
}
