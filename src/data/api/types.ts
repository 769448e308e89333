import type {components} from './schema.gen';

/** The API's schemas by name, such as `Schemas['Review']`. */
export type Schemas = components['schemas'];
