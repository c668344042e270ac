import proto from "onnx-proto";

import { speedUpConvolutions } from "./fastConvolution";

const { ModelProto, TensorProto } = proto.onnx;

/** The part of an ONNX model that computes `outputs` from `inputs`, as a model of its own. */
export function extractGraph(file: Uint8Array, inputs: string[], outputs: string[]): Uint8Array {
  const model = ModelProto.decode(file);
  const graph = model.graph ?? {};
  const needed = new Set(outputs);
  // Nodes are stored in running order, so one backward pass finds all that an output depends on.
  const node = (graph.node ?? []).toReversed().filter((candidate) => {
    const isNeeded = candidate.output?.some((name) => needed.has(name) && !inputs.includes(name));
    if (isNeeded) {
      candidate.input?.forEach((name) => needed.add(name));
    }
    return isNeeded;
  });
  const declare = (name: string) =>
    graph.input?.find((input) => input.name === name) ?? {
      name,
      type: { tensorType: { elemType: TensorProto.DataType.FLOAT } },
    };
  model.graph = {
    name: graph.name,
    node: node.toReversed(),
    initializer: graph.initializer?.filter(({ name }) => needed.has(name ?? "")),
    input: inputs.map(declare),
    output: outputs.map(declare),
  };
  speedUpConvolutions(model.graph);
  return ModelProto.encode(model).finish();
}

export const findTensors = (file: Uint8Array, pattern: RegExp): string[] =>
  (ModelProto.decode(file).graph?.node ?? [])
    .flatMap((node) => node.output ?? [])
    .filter((name) => pattern.test(name));
