- id: packaging
  name: Yellow bag or bin
  germanName: Gelber Sack
  instructions: Empty packaging made of plastic, metal or coated carton. Put it in loose, not stacked.
  sourceIds: [county-flyer, gaco-yellow]
  items:
    - name: Aluminum foil
      keywords: [tin foil]
    - name: Bottle caps and metal lids
      keywords: [jar lid]
    - name: Drink cans without a deposit
      keywords: [soda, beer, American, commissary]
      note: Cans bought in a German store usually carry a deposit.
    - name: Foam food trays
      keywords: [meat tray, takeout container]
    - name: Food cans
      keywords: [tin, soup, tuna]
    - name: Milk and juice cartons
      keywords: [Tetra Pak, juice box]
    - name: Plastic bags and wrap
      keywords: [shopping bag, film, bubble wrap]
    - name: Plastic bottles without a deposit
      keywords: [shampoo, detergent, milk jug]
    - name: Plastic wrappers
      keywords: [chip bag, candy, snack]
    - name: Styrofoam packaging
      keywords: [polystyrene, packing peanuts]
      note: It has to be clean.
    - name: Vacuum packs
      keywords: [coffee bag]
    - name: Yogurt cups and plastic tubs
      keywords: [margarine, butter]
      note: Pull off the foil lid first.

- id: paper
  name: Blue bin
  germanName: Papiertonne
  instructions: Clean paper and cardboard.
  sourceIds: [county-flyer]
  items:
    - name: Books
    - name: Cardboard boxes
      keywords: [Amazon, moving boxes, shipping]
    - name: Cereal and other food boxes
      keywords: [pasta box, egg carton]
    - name: Envelopes and office paper
      keywords: [junk mail]
    - name: Newspapers and magazines
      keywords: [catalog, flyer]
    - name: Packing and wrapping paper
      keywords: [gift wrap, paper bag]
    - name: Pizza box, clean

- id: organic
  name: Brown bin
  germanName: Biotonne
  instructions: Food scraps and yard waste. Wrap them in newspaper if you like, but never in plastic.
  sourceIds: [county-flyer, ka-basewaste, gaco-waste]
  items:
    - name: Bread
    - name: Coffee grounds and tea bags
      keywords: [filter]
    - name: Eggshells and nutshells
      keywords: [egg]
    - name: Flowers
      keywords: [plants]
    - name: Food leftovers
      keywords: [cooked, scraps, compost]
    - name: Fruit and vegetable scraps
      keywords: [banana peel, orange, apple core]
    - name: Grass and hedge clippings
      keywords: [lawn, yard waste, weeds]
    - name: Leaves
    - name: Meat and fish scraps
      keywords: [chicken, sausage]
      note: Cooked only. Raw meat and fish go in the gray or black bin.
    - name: Paper towels with food on them
      keywords: [kitchen roll]

- id: residual
  name: Gray or black bin
  germanName: Restmüll
  instructions: Whatever can’t be recycled and isn’t hazardous.
  sourceIds: [county-flyer, general-guidance]
  items:
    - name: Bandages
      keywords: [Band-Aid]
    - name: Broken dishes
      keywords: [plate, mug, ceramic, porcelain]
    - name: Cat litter
      keywords: [kitty, hamster bedding]
    - name: Cigarette butts
    - name: Diapers
      keywords: [baby wipes]
    - name: Dog poop
      keywords: [pet waste]
    - name: Drinking glasses and mirrors
      keywords: [wine glass, broken glass]
      note: The glass containers are only for bottles and jars.
    - name: Pads and tampons
      keywords: [hygiene, sanitary]
    - name: Pizza box, greasy
      keywords: [dirty paper, paper plates]
    - name: Tissues
      keywords: [Kleenex]
    - name: Vacuum bags and sweepings
      keywords: [dust]
    - name: Wallpaper scraps
    - name: Worn-out clothes
      keywords: [rags, textiles, shoes]
      note: Donate anything that can still be worn.

- id: glass
  name: Glass container
  germanName: Glascontainer
  instructions: Public containers, sorted into clear, green and brown. Keep to the hours posted on them.
  sourceIds: [county-flyer]
  items:
    - name: Blue or red glass bottles
      note: These go with the green glass.
    - name: Glass bottles without a deposit
      keywords: [wine, liquor, olive oil]
    - name: Glass jars
      keywords: [jam, pickle, baby food]
      note: Empty them first.

- id: deposit
  name: Back to the store
  germanName: Pfand
  instructions: Look for “Pfand” or “Mehrweg” on the label, and return it to a German supermarket for your money.
  sourceIds: [law-pack, general-guidance]
  items:
    - name: German beer bottles and crates
      keywords: [refillable]
    - name: German drink cans
      keywords: [soda, beer, energy drink]
    - name: German water and soda bottles
      keywords: [plastic, Coke]

- id: hazardous
  name: Hazardous waste truck
  germanName: Umweltmobil
  instructions: It comes once a month. Your waste calendar has the dates.
  sourceIds: [county-flyer, city-hazmat]
  items:
    - name: Batteries
      keywords: [AA, lithium]
    - name: Cooking oil
      keywords: [frying, grease]
    - name: Medicines
      keywords: [pills, expired]
    - name: Motor oil
      keywords: [engine]
    - name: Paint and varnish
      keywords: [stain]
    - name: Small electronics
      keywords: [cell phone, hair dryer, shaver, e-waste]

- id: bulk
  name: Bulk pickup
  germanName: Sperrmüll
  instructions: Off base, book it with the city or county. No item may weigh over 50 kg (110 lb).
  sourceIds: [ka-bulk]
  items:
    - name: Carpets
      keywords: [rug]
    - name: Couches and chairs
      keywords: [sofa, furniture]
    - name: Mattresses
    - name: Suitcases
      keywords: [luggage]
    - name: Tables and bed frames
      keywords: [furniture, desk]
      note: Stack wood separately.

- id: special
  name: Ask the recycling center
  germanName: Wertstoffhof
  instructions: Keep these out of your bins. Ask your recycling center where they go.
  sourceIds: [ka-bulk, general-guidance]
  items:
    - name: Building waste
      keywords: [rubble, stones, windows, doors]
    - name: Car parts and tires
    - name: Light bulbs
      keywords: [LED, fluorescent tube, lightbulb]
    - name: Trees and large branches
      keywords: [Christmas tree]
    - name: TVs and large appliances
      keywords: [television, computer, microwave, fridge, washer, transformer]
