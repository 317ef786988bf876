/** The library types only its whole self, which would put all of it in the bundle. */
declare module 'gl-matrix/vec3' {
  import { vec3 } from 'gl-matrix';

  export = vec3;
}
