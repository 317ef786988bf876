"""Parses the given Swift files, and fails if any has a syntax error."""

import sys
from pathlib import Path

import tree_sitter_swift
from tree_sitter import Language, Parser


def faults(node):
    if node.is_error or node.is_missing:
        yield node
    for child in node.children:
        yield from faults(child)


parser = Parser(Language(tree_sitter_swift.language()))
trees = {path: parser.parse(Path(path).read_bytes()).root_node for path in sys.argv[1:]}
for path, tree in trees.items():
    for node in faults(tree):
        print(f"{path}:{node.start_point[0] + 1}: syntax error", file=sys.stderr)

sys.exit(any(tree.has_error for tree in trees.values()))
