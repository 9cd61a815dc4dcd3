// Metro's dev server loads a module on demand only from inside dev/, so this one wraps the package's file.
export { default as detailedTopology } from 'world-atlas/countries-10m.json';
