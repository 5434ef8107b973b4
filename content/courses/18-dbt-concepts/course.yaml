title: dbt Concepts
area: bigdata
level: advanced
summary: Think like an analytics engineer, with layered models, lineage, tests and a broken build to debug.
outcomes:
  - Write staging models and marts
  - Trace lineage through a project's graph
  - Write data tests and find untested models
  - Choose materialisations and debug a failed build
lessons:
  - models-layers
  - references-lineage
  - data-tests
  - materialisations
  - debug-a-build
