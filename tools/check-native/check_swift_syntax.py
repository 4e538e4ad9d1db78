"""Parses each Swift file in argv. Prints every syntax error and then exits with code 1."""

import sys
from collections.abc import Iterator
from pathlib import Path

import tree_sitter_swift
from tree_sitter import Language, Node, Parser


def find_error_nodes(node: Node) -> Iterator[Node]:
    """Yields the innermost nodes that contain a syntax error."""
    invalid_children = [child for child in node.children if child.has_error]
    if node.has_error and not invalid_children:
        yield node
    for child in invalid_children:
        yield from find_error_nodes(child)


def main() -> int:
    parser = Parser(Language(tree_sitter_swift.language()))
    error_count = 0
    for path in sys.argv[1:]:
        tree = parser.parse(Path(path).read_bytes())
        for node in find_error_nodes(tree.root_node):
            row, column = node.start_point
            print(f"{path}:{row + 1}:{column + 1}: syntax error")
            error_count += 1
    return 1 if error_count > 0 else 0


if __name__ == "__main__":
    sys.exit(main())
