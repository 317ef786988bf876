import { File, Paths } from 'expo-file-system';

/** A yes or no about a permission that the system does not keep for apps, held as an empty file. */
export function marker(name: string) {
  const file = () => new File(Paths.document, `${name}.marker`);
  let unwritten: boolean | undefined;
  return {
    isSet: () => unwritten ?? file().exists,
    set(wanted: boolean) {
      try {
        if (wanted !== file().exists) file()[wanted ? 'create' : 'delete']();
        unwritten = undefined;
      } catch {
        // On a full disk it holds until the app closes.
        unwritten = wanted;
      }
    },
  };
}
