const REASONING = /<think>.*?(<\/think>|$)|<(t|th|thi|thin|think)?$/gs;

/**
 * Removes `<think>` blocks from the output so far, including an unclosed block and a partly
 * received start tag. The result for a prefix of `output` is a prefix of the result for `output`.
 */
export function removeReasoning(output: string): string {
  return output.replace(REASONING, '');
}

/** Parses the JSON object in `output`, ignoring text or a code fence around it. Throws `SyntaxError`. */
export function parseJsonOutput(output: string): unknown {
  const text = removeReasoning(output);
  return JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1));
}
