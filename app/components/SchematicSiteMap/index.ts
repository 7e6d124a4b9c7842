export { SchematicSiteMap } from './SchematicSiteMap';
