# Increase the version for each publication. A phone adopts only a version higher than its own.
version: 1
publishedAt: 2027-01-09T12:00:00Z
