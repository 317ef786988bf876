import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createProgram, TypeFlags } from 'typescript';

import { ROOT } from './support/expo-tools';

const MODULE = join(ROOT, 'modules/hardware');
const TYPES = join(MODULE, 'types.ts');

const program = createProgram([TYPES], {
  strict: true,
  types: [],
  lib: ['lib.es2020.d.ts'],
  paths: { '@/*': [join(ROOT, '*')] },
});
const checker = program.getTypeChecker();
const exported = checker.getExportsOfModule(
  checker.getSymbolAtLocation(program.getSourceFile(TYPES)),
);

const membersOf = (name) =>
  checker.getDeclaredTypeOfSymbol(exported.find((symbol) => symbol.name === name)).getProperties();
const signatureOf = (member) => checker.getTypeOfSymbol(member).getCallSignatures()[0];
const namesOf = (symbols) => symbols.map(({ name }) => name);
const shape = (fields) => [...fields].sort().join(' ');
const distinct = (list) => [...new Set(list)].sort();
const captures = (source, pattern) => [...source.matchAll(pattern)].map(([, first]) => first);

/** The field names of each kind of record inside a type. */
function shapesIn(nullable) {
  const type = nullable.isUnion() ? nullable.getNonNullableType() : nullable;
  if (checker.isArrayType(type)) return shapesIn(checker.getTypeArguments(type)[0]);
  if (!(type.flags & (TypeFlags.Object | TypeFlags.Intersection))) return [];
  const fields = type.getProperties();
  return [
    shape(namesOf(fields)),
    ...fields.flatMap((field) => shapesIn(checker.getTypeOfSymbol(field))),
  ];
}

/** The keys of each map literal, grouped by the brackets that they sit directly inside. */
function shapesWritten(source) {
  const open = [];
  const shapes = [];
  for (const [token, key] of source.matchAll(/"(\w+)"(?: to |:)|[[\]()]/g)) {
    if (key) open.at(-1).push(key);
    else if ('[('.includes(token)) open.push([]);
    else shapes.push(shape(open.pop()));
  }
  return shapes.filter(Boolean);
}

describe.each([
  ['Kotlin', 'Android', 'android/src/main/java/app/onceover/hardware'],
  ['Swift', 'Ios', 'ios'],
])('%s agrees with TypeScript on', (_language, platform, folder) => {
  const source = readdirSync(join(MODULE, folder))
    .filter((file) => /\.(kt|swift)$/.test(file))
    .map((file) => readFileSync(join(MODULE, folder, file), 'utf8'))
    .join('\n');
  const functions = membersOf(`${platform}Functions`);
  const events = membersOf(`${platform}Events`);

  test('the module’s name', () => {
    const entry = readFileSync(join(MODULE, 'index.ts'), 'utf8');
    expect(entry).toContain(`NAME = '${captures(source, /\bName\("(\w+)"\)/g)}'`);
  });

  test('the functions and their parameters', () => {
    const definitions = source.matchAll(
      /AsyncFunction\("(\w+)"\)(?: Coroutine)? \{(.*?)(?:->| in$|$)/gm,
    );
    const written = [...definitions].map(([, name, head]) => {
      const parameters = captures(head, /(\w+): (?!Promise)/g);
      return `${name}(${parameters})`;
    });
    const typed = functions.map(
      (member) => `${member.name}(${namesOf(signatureOf(member).parameters)})`,
    );
    expect(written.sort()).toEqual(typed.sort());
  });

  test('the events declared and sent', () => {
    const [declared] = captures(source, /\bEvents\((.*)\)/g);
    expect(captures(declared, /"(\w+)"/g).sort()).toEqual(namesOf(events).sort());
    expect(distinct(captures(source, /\bemit\("(\w+)"/g))).toEqual(namesOf(events).sort());
  });

  test('the fields of every record', () => {
    const types = [
      ...functions.map((member) => checker.getAwaitedType(signatureOf(member).getReturnType())),
      ...events.map((event) => checker.getTypeOfSymbol(event)),
    ];
    expect(distinct(shapesWritten(source))).toEqual(distinct(types.flatMap(shapesIn)));
  });
});
