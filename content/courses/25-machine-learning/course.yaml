title: Machine Learning
area: business
level: expert
summary: Build a churn model in numpy, line by line, and turn its predictions into a profitable decision.
outcomes:
  - Frame a prediction task without leakage
  - Fit ridge and logistic regression from scratch
  - Choose a threshold by profit
  - Grow a decision stump and run k-means
lessons:
  - framing-and-leakage
  - regularisation
  - logistic-regression
  - judge-a-classifier
  - trees-and-clusters
