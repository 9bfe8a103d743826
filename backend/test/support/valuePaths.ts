/** The path of `value` itself and of everything nested in it. */
export function listPaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return [path];
  return [path, ...Object.entries(value).flatMap(([key, child]) => listPaths(child, [...path, key]))];
}

export function replaceAtPath(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(Array.isArray(value) ? [] : {}, value, {
    [key]: replaceAtPath(value[key], rest, replacement),
  });
}
