// Declared, so that the compiler does not infer a type from megabytes of JSON.
type CountryTopology = import('topojson-specification').Topology<{
  countries: import('topojson-specification').GeometryCollection;
}>;

declare module 'world-atlas/countries-50m.json' {
  const topology: CountryTopology;
  export default topology;
}

declare module 'world-atlas/countries-10m.json' {
  const topology: CountryTopology;
  export default topology;
}
