"""ONNX export, verified against the torch model."""

from collections.abc import Mapping, Sequence
from pathlib import Path

import numpy as np
import onnx
import onnxruntime
import torch
from torch import Tensor, nn

TOLERANCE = 2e-3


def export_network(
    model: nn.Module,
    example_inputs: Mapping[str, Tensor],
    output_names: Sequence[str],
    dynamic_axes: Mapping[str, Mapping[int, str]],
    onnx_file: Path,
) -> None:
    """Write `model` as one file. `example_inputs` are in the order of its parameters, with dynamic sizes above 1."""
    torch.onnx.export(
        model.eval(),
        tuple(example_inputs.values()),
        onnx_file,
        input_names=list(example_inputs),
        output_names=output_names,
        dynamic_shapes=tuple(dict(dynamic_axes.get(name, {})) for name in example_inputs),
        external_data=False,
        verbose=False,
    )
    remove_metadata(onnx_file)
    verify_outputs(model, example_inputs, onnx_file)


def remove_metadata(onnx_file: Path) -> None:
    """Remove the exporter's stack traces, which hold local paths."""
    network = onnx.load(onnx_file)
    graph = network.graph
    for item in (graph, *graph.node, *graph.value_info, *graph.input, *graph.output, *graph.initializer):
        item.ClearField("metadata_props")
    onnx.save(network, onnx_file)


def verify_outputs(model: nn.Module, inputs: Mapping[str, Tensor], onnx_file: Path) -> None:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    session = onnxruntime.InferenceSession(onnx_file, options)
    actual_outputs = session.run(None, {name: value.numpy() for name, value in inputs.items()})
    with torch.no_grad():
        result = model(*inputs.values())
    for actual, expected in zip(actual_outputs, [result] if isinstance(result, Tensor) else result, strict=True):
        np.testing.assert_allclose(actual, expected.numpy(), rtol=TOLERANCE, atol=TOLERANCE)
