title: Spark Concepts
area: bigdata
level: advanced
summary: Understand how a cluster splits up work, and diagnose a slow Spark job from its task metrics.
outcomes:
  - Read jobs, stages and tasks
  - Find costly shuffles and avoid them with broadcasts
  - Combine partial results correctly
  - Diagnose skew and cure it with salting
lessons:
  - jobs-stages-tasks
  - plans-and-shuffles
  - map-and-reduce
  - diagnose-skew
  - salting
