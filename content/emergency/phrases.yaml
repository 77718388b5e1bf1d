# The first phrase is always visible. The others show after a tap.
- german: Ich brauche einen Krankenwagen.
  pronunciation: ikh BROW-kheh EYE-nen KRAHN-ken-vah-gen
  english: I need an ambulance.

- german: Sprechen Sie Englisch?
  pronunciation: SHPREH-khen zee ENG-lish
  english: Do you speak English?

- german: Mein Kind ist krank.
  pronunciation: mine KINT ist KRAHNK
  english: My child is sick.

- german: Die Person atmet nicht.
  pronunciation: dee pair-ZOHN AHT-met nikht
  english: The person isn’t breathing.

- german: Es brennt.
  pronunciation: ess BRENT
  english: There is a fire.

- german: Es gab einen Unfall.
  pronunciation: ess gahp EYE-nen OON-fahl
  english: There has been an accident.

- german: Ich brauche die Polizei.
  pronunciation: ikh BROW-kheh dee poh-lee-TSYE
  english: I need the police.

- german: Meine Adresse ist …
  pronunciation: MY-neh ah-DRESS-eh ist
  english: My address is …
