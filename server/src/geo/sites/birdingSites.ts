export const BIRDING_SITES = `
Arctic NWR|AK|68.75|-143.8|350
Copper River Delta|AK|60.42|-145.3|60
Creamer's Field|AK|64.865|-147.74|4
Izembek NWR|AK|55.25|-162.8|50
Kenai NWR|AK|60.45|-150.4|120
Potter Marsh|AK|61.07|-149.82|5
Attu Island|AK|52.89|173|65
Yukon Delta NWR|AK|61.35|-164|350
Bon Secour NWR|AL|30.245|-87.82|10
Dauphin Island Audubon Bird Sanctuary|AL|30.25|-88.087|3
Wheeler NWR|AL|34.56|-86.93|18
Holla Bend NWR|AR|35.15|-93.07|10
White River NWR|AR|34.3|-91.1|45
Buenos Aires NWR|AZ|31.6|-111.5|35
Cave Creek Canyon|AZ|31.88|-109.18|9
Madera Canyon|AZ|31.725|-110.88|5
Patagonia–Sonoita Creek Preserve|AZ|31.528|-110.775|4
Ramsey Canyon Preserve|AZ|31.447|-110.308|3
Riparian Preserve at Water Ranch|AZ|33.362|-111.735|2
San Pedro Riparian National Conservation Area|AZ|31.55|-110.14|25
Sweetwater Wetlands|AZ|32.279|-111.022|2
Whitewater Draw|AZ|31.56|-109.72|4
Arcata Marsh|CA|40.857|-124.093|3
Bolsa Chica Ecological Reserve|CA|33.698|-118.04|4
Don Edwards San Francisco Bay NWR|CA|37.5|-122.05|20
Elkhorn Slough|CA|36.82|-121.75|9
Farallon Islands NWR|CA|37.699|-123.003|4
Kern River Preserve|CA|35.67|-118.305|6
Lower Klamath NWR|CA|41.95|-121.71|20
Merced NWR|CA|37.18|-120.63|8
Mono Lake|CA|38|-119.02|24
Morro Bay State Park|CA|35.345|-120.83|7
Point Reyes National Seashore|CA|38.06|-122.88|35
Sacramento NWR|CA|39.42|-122.17|12
San Joaquin Wildlife Sanctuary|CA|33.661|-117.842|3
Sonny Bono Salton Sea NWR|CA|33.177|-115.615|15
Tule Lake NWR|CA|41.88|-121.5|20
Barr Lake State Park|CO|39.945|-104.76|6
Monte Vista NWR|CO|37.49|-106.11|14
Pawnee National Grassland|CO|40.75|-104.4|55
Rocky Mountain Arsenal NWR|CO|39.835|-104.84|10
Hammonasset Beach State Park|CT|41.262|-72.555|4
Milford Point|CT|41.175|-73.1|3
Kenilworth Aquatic Gardens|DC|38.912|-76.943|2
Rock Creek Park|DC|38.96|-77.047|6
Bombay Hook NWR|DE|39.26|-75.46|12
Cape Henlopen State Park|DE|38.78|-75.095|7
Prime Hook NWR|DE|38.83|-75.25|10
Corkscrew Swamp Sanctuary|FL|26.376|-81.605|5
Fort De Soto Park|FL|27.625|-82.725|6
Green Cay Wetlands|FL|26.485|-80.162|2
J. N. Ding Darling NWR|FL|26.455|-82.115|10
Lake Apopka Wildlife Drive|FL|28.675|-81.6|12
Loxahatchee NWR|FL|26.5|-80.28|30
Merritt Island NWR|FL|28.66|-80.73|25
Paynes Prairie Preserve State Park|FL|29.57|-82.29|15
St. Marks NWR|FL|30.11|-84.16|16
Wakodahatchee Wetlands|FL|26.478|-80.143|2
Harris Neck NWR|GA|31.63|-81.275|6
Kennesaw Mountain|GA|33.977|-84.579|4
Okefenokee NWR|GA|30.8|-82.3|50
Alakaʻi Swamp|HI|22.13|-159.6|10
Hakalau Forest NWR|HI|19.83|-155.29|18
Hanalei NWR|HI|22.2|-159.47|4
James Campbell NWR|HI|21.69|-157.955|4
Keālia Pond NWR|HI|20.797|-156.475|4
Kīlauea Point NWR|HI|22.229|-159.402|3
DeSoto NWR|IA|41.53|-95.98|9
Neal Smith NWR|IA|41.56|-93.28|9
Camas NWR|ID|43.94|-112.26|12
Morley Nelson Snake River Birds of Prey Area|ID|43.25|-116.35|50
Emiquon Preserve|IL|40.35|-90.07|10
Montrose Point Bird Sanctuary|IL|41.963|-87.634|2
Goose Pond Fish and Wildlife Area|IN|38.98|-87.19|12
Jasper-Pulaski Fish and Wildlife Area|IN|41.15|-86.93|9
Cheyenne Bottoms|KS|38.47|-98.66|16
Quivira NWR|KS|38.14|-98.49|18
Land Between the Lakes|KY|36.85|-88.07|45
Cameron Prairie NWR|LA|29.96|-93.08|12
Peveto Woods Sanctuary|LA|29.757|-93.603|2
Sabine NWR|LA|29.89|-93.52|35
Great Meadows NWR|MA|42.476|-71.329|4
Monomoy NWR|MA|41.6|-69.99|14
Mount Auburn Cemetery|MA|42.371|-71.145|2
Parker River NWR (Plum Island)|MA|42.745|-70.8|12
Cape Cod National Seashore|MA|41.92|-70.02|45
Assateague Island National Seashore|MD|38.18|-75.17|30
Blackwater NWR|MD|38.43|-76.1|16
Conowingo Dam|MD|39.658|-76.173|3
Patuxent Research Refuge|MD|39.05|-76.79|12
Eastern Egg Rock|ME|43.861|-69.382|3
Monhegan Island|ME|43.766|-69.313|4
Moosehorn NWR|ME|45.1|-67.29|15
Scarborough Marsh|ME|43.563|-70.355|6
Pointe Mouillee State Game Area|MI|42.02|-83.21|7
Seney NWR|MI|46.25|-86.08|30
Tawas Point State Park|MI|44.255|-83.447|3
Whitefish Point Bird Observatory|MI|46.77|-84.957|3
Agassiz NWR|MN|48.32|-95.97|22
Hawk Ridge Bird Observatory|MN|46.847|-92.032|3
Sax-Zim Bog|MN|47.2|-92.68|28
Sherburne NWR|MN|45.49|-93.73|16
Loess Bluffs NWR|MO|40.09|-95.25|10
Mingo NWR|MO|37|-90.18|15
Riverlands Migratory Bird Sanctuary|MO|38.867|-90.18|6
Mississippi Sandhill Crane NWR|MS|30.45|-88.66|15
Noxubee NWR|MS|33.27|-88.8|20
Bowdoin NWR|MT|48.4|-107.67|12
Freezout Lake|MT|47.67|-112.04|14
Red Rock Lakes NWR|MT|44.63|-111.78|25
Alligator River NWR|NC|35.8|-75.86|35
Cape Hatteras National Seashore|NC|35.24|-75.54|40
Mattamuskeet NWR|NC|35.5|-76.19|28
Pea Island NWR|NC|35.716|-75.494|16
J. Clark Salyer NWR|ND|48.63|-100.72|40
Lostwood NWR|ND|48.6|-102.44|20
Crescent Lake NWR|NE|41.74|-102.35|28
Rowe Sanctuary|NE|40.67|-98.886|6
Odiorne Point State Park|NH|43.044|-70.715|3
Pondicherry Wildlife Refuge|NH|44.378|-71.52|7
Barnegat Lighthouse State Park|NJ|39.763|-74.106|3
Cape May Point State Park|NJ|38.934|-74.957|3
Edwin B. Forsythe NWR (Brigantine)|NJ|39.465|-74.42|9
Great Swamp NWR|NJ|40.71|-74.48|10
Higbee Beach Wildlife Management Area|NJ|38.96|-74.96|3
Sandy Hook|NJ|40.45|-73.995|9
Bitter Lake NWR|NM|33.455|-104.4|12
Bosque del Apache NWR|NM|33.8|-106.88|14
Ash Meadows NWR|NV|36.42|-116.32|15
Henderson Bird Viewing Preserve|NV|36.075|-115.002|2
Ruby Lake NWR|NV|40.18|-115.46|25
Stillwater NWR|NV|39.58|-118.48|28
Central Park|NY|40.782|-73.966|4
Jamaica Bay Wildlife Refuge|NY|40.617|-73.825|6
Jones Beach State Park|NY|40.595|-73.53|9
Montauk Point State Park|NY|41.07|-71.862|4
Montezuma NWR|NY|42.98|-76.76|12
Prospect Park|NY|40.661|-73.969|3
Sapsucker Woods|NY|42.478|-76.452|2
Magee Marsh Wildlife Area|OH|41.622|-83.185|5
Ottawa NWR|OH|41.615|-83.22|8
Red Slough Wildlife Management Area|OK|33.74|-94.67|9
Salt Plains NWR|OK|36.76|-98.22|18
Wichita Mountains Wildlife Refuge|OK|34.74|-98.68|28
Haystack Rock|OR|45.884|-123.968|2
Malheur NWR|OR|43.22|-118.85|55
Sauvie Island|OR|45.72|-122.81|20
William L. Finley NWR|OR|44.41|-123.31|8
Yaquina Head|OR|44.677|-124.076|2
Hawk Mountain Sanctuary|PA|40.638|-75.99|4
John Heinz NWR at Tinicum|PA|39.885|-75.265|5
Middle Creek Wildlife Management Area|PA|40.275|-76.24|7
Presque Isle State Park|PA|42.16|-80.11|8
Cabo Rojo NWR|PR|17.975|-67.17|7
El Yunque National Forest|PR|18.3|-65.79|16
Guánica State Forest|PR|17.97|-66.87|10
Maricao State Forest|PR|18.15|-66.98|10
Sachuest Point NWR|RI|41.479|-71.244|3
Trustom Pond NWR|RI|41.376|-71.583|3
Francis Beidler Forest|SC|33.22|-80.35|7
Cape Romain NWR|SC|33|-79.5|30
Huntington Beach State Park|SC|33.51|-79.06|5
Savannah NWR|SC|32.18|-81.1|14
Sand Lake NWR|SD|45.75|-98.27|24
Hiwassee Wildlife Refuge|TN|35.405|-84.99|7
Reelfoot Lake|TN|36.39|-89.38|16
Anahuac NWR|TX|29.6|-94.52|16
Aransas NWR|TX|28.27|-96.83|28
Attwater Prairie Chicken NWR|TX|29.68|-96.28|10
Balcones Canyonlands NWR|TX|30.59|-98.03|22
Bentsen–Rio Grande Valley State Park|TX|26.18|-98.38|4
Bolivar Flats Shorebird Sanctuary|TX|29.37|-94.73|4
Brazos Bend State Park|TX|29.38|-95.61|8
Estero Llano Grande State Park|TX|26.127|-97.957|2
Hagerman NWR|TX|33.74|-96.77|11
Smith Oaks Sanctuary (High Island)|TX|29.573|-94.39|2
Hornsby Bend|TX|30.222|-97.648|4
Laguna Atascosa NWR|TX|26.25|-97.35|25
Lost Maples State Natural Area|TX|29.82|-99.58|5
Padre Island National Seashore|TX|27.42|-97.31|40
Santa Ana NWR|TX|26.078|-98.14|5
Antelope Island State Park|UT|41|-112.21|25
Bear River Migratory Bird Refuge|UT|41.46|-112.26|25
Fish Springs NWR|UT|39.86|-113.37|12
Back Bay NWR|VA|36.67|-75.92|10
Chincoteague NWR|VA|37.91|-75.345|12
Great Dismal Swamp NWR|VA|36.62|-76.47|30
Huntley Meadows Park|VA|38.755|-77.105|4
Kiptopeke State Park|VA|37.169|-75.98|3
Dead Creek Wildlife Management Area|VT|44.08|-73.35|9
Missisquoi NWR|VT|44.97|-73.17|9
Billy Frank Jr. Nisqually NWR|WA|47.08|-122.71|6
Dungeness NWR|WA|48.16|-123.16|9
Grays Harbor NWR|WA|46.98|-123.93|4
Ridgefield NWR|WA|45.805|-122.76|9
Turnbull NWR|WA|47.42|-117.57|14
Crex Meadows Wildlife Area|WI|45.85|-92.62|18
Horicon Marsh|WI|43.55|-88.66|22
Necedah NWR|WI|44.14|-90.18|22
Canaan Valley NWR|WV|39.09|-79.38|16
National Elk Refuge|WY|43.54|-110.68|18
Seedskadee NWR|WY|41.88|-109.8|35
`;
