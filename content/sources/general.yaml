# Cite this only where no published source was found. The content report lists every item that does.
- id: general-guidance
  publisher: Hallo K-Town
  title: General guidance, not checked against an official source
