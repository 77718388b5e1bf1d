- id: stripes-accident
  publisher: Stripes Europe
  title: How to handle an auto accident in Germany
  url: http://europe.stripes.com/pcs/how-handle-auto-accident-germany
  date: 2016-07-10
