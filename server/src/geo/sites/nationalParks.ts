export const NATIONAL_PARKS = `
Acadia NP|ME|44.35|-68.25|25
Arches NP|UT|38.72|-109.57|25
Badlands NP|SD|43.8|-102.2|60
Big Bend NP|TX|29.27|-103.25|80
Biscayne NP|FL|25.48|-80.21|30
Black Canyon of the Gunnison NP|CO|38.57|-107.72|20
Bryce Canyon NP|UT|37.59|-112.19|25
Canyonlands NP|UT|38.25|-109.88|50
Capitol Reef NP|UT|38.2|-111.17|60
Carlsbad Caverns NP|NM|32.17|-104.47|30
Channel Islands NP|CA|34.01|-119.8|110
Congaree NP|SC|33.8|-80.79|20
Crater Lake NP|OR|42.94|-122.11|30
Cuyahoga Valley NP|OH|41.26|-81.56|25
Death Valley NP|CA|36.46|-117.02|140
Denali NP|AK|63.45|-150.3|160
Dry Tortugas NP|FL|24.628|-82.873|12
Everglades NP|FL|25.35|-80.88|80
Gates of the Arctic NP|AK|67.78|-153.3|280
Gateway Arch NP|MO|38.625|-90.187|2
Glacier NP|MT|48.7|-113.8|80
Glacier Bay NP|AK|58.67|-136.4|130
Grand Canyon NP|AZ|36.1|-112.11|80
Grand Teton NP|WY|43.79|-110.68|50
Great Basin NP|NV|38.95|-114.26|25
Great Sand Dunes NP|CO|37.78|-105.58|30
Great Smoky Mountains NP|TN|35.65|-83.5|80
Guadalupe Mountains NP|TX|31.92|-104.87|25
Haleakalā NP|HI|20.72|-156.17|25
Hawaiʻi Volcanoes NP|HI|19.38|-155.25|45
Hot Springs NP|AR|34.52|-93.06|8
Indiana Dunes NP|IN|41.64|-87.07|30
Isle Royale NP|MI|48|-88.85|70
Joshua Tree NP|CA|33.88|-115.9|90
Katmai NP|AK|58.55|-155.1|160
Kenai Fjords NP|AK|59.92|-149.95|100
Kings Canyon NP|CA|36.88|-118.56|60
Kobuk Valley NP|AK|67.35|-159.15|100
Lake Clark NP|AK|60.5|-153.6|160
Lassen Volcanic NP|CA|40.49|-121.42|30
Mammoth Cave NP|KY|37.19|-86.13|22
Mesa Verde NP|CO|37.23|-108.46|22
Mount Rainier NP|WA|46.86|-121.72|40
NP of American Samoa|AS|-14.26|-170.68|12
New River Gorge NP|WV|37.93|-81.05|45
North Cascades NP|WA|48.72|-121.2|60
Olympic NP|WA|47.8|-123.6|90
Petrified Forest NP|AZ|34.98|-109.79|40
Pinnacles NP|CA|36.49|-121.18|15
Redwood NP|CA|41.3|-124|50
Rocky Mountain NP|CO|40.35|-105.69|45
Saguaro NP|AZ|32.18|-110.68|25
Sequoia NP|CA|36.5|-118.6|55
Shenandoah NP|VA|38.52|-78.44|80
Theodore Roosevelt NP|ND|46.96|-103.46|25
Virgin Islands NP|VI|18.34|-64.74|14
Voyageurs NP|MN|48.48|-92.84|55
White Sands NP|NM|32.79|-106.3|35
Wind Cave NP|SD|43.58|-103.45|15
Wrangell–St. Elias NP|AK|61.45|-142.6|280
Yellowstone NP|WY|44.6|-110.5|110
Yosemite NP|CA|37.85|-119.55|65
Zion NP|UT|37.3|-113.03|35
`;
