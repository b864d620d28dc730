type NamedElement = { $: { 'android:name': string } };

/** Makes Gradle's manifest merger drop the element of that name from every library. */
export function createRemovalElement(name: string) {
  return { $: { 'android:name': name, 'tools:node': 'remove' } };
}

/** Adds `additions` in place of the elements of the same names, so that a second prebuild changes nothing. */
export function upsertElements<Element extends NamedElement>(
  elements: Element[] | undefined,
  additions: Element[],
): Element[] {
  const names = additions.map(({ $ }) => $['android:name']);
  return [...(elements ?? []).filter(({ $ }) => !names.includes($['android:name'])), ...additions];
}
