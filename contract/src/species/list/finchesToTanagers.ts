export const FINCHES_TO_TANAGERS = `
Brambling|Fringilla montifringilla|BRAM
Puerto Rican Euphonia|Chlorophonia sclateri|PREU|Antillean Euphonia
Evening Grosbeak|Coccothraustes vespertinus|EVGR
Akikiki|Oreomystis bairdi|AKIK|Kauai Creeper
Maui Alauahio|Paroreomyza montana|MAAL|Maui Creeper
Palila|Loxioides bailleui|PALI
Laysan Finch|Telespiza cantans|LAFI
Nihoa Finch|Telespiza ultima|NIFI
Akohekohe|Palmeria dolei|AKOH|Crested Honeycreeper
Apapane|Himatione sanguinea|APAP
Iiwi|Drepanis coccinea|IIWI|Scarlet Honeycreeper
Maui Parrotbill|Pseudonestor xanthophrys|MAPA|Kiwikiu
Akiapolaau|Hemignathus wilsoni|AKIA
Anianiau|Magumma parva|ANIA
Hawaii Amakihi|Chlorodrepanis virens|HAAM
Oahu Amakihi|Chlorodrepanis flava|OAAM
Kauai Amakihi|Chlorodrepanis stejnegeri|KAAM
Hawaii Creeper|Loxops mana|HCRE|Alawi
Akekee|Loxops caeruleirostris|AKEK
Hawaii Akepa|Loxops coccineus|HAAK
Pine Grosbeak|Pinicola enucleator|PIGR
Gray-crowned Rosy-Finch|Leucosticte tephrocotis|GCRF
Black Rosy-Finch|Leucosticte atrata|BLRF
Brown-capped Rosy-Finch|Leucosticte australis|BCRF
**House Finch|Haemorhous mexicanus|HOFI|Carpodacus mexicanus
*Purple Finch|Haemorhous purpureus|PUFI
Cassin's Finch|Haemorhous cassinii|CAFI
Redpoll|Acanthis flammea|REDP|Common Redpoll|Hoary Redpoll|CORE|HORE
Red Crossbill|Loxia curvirostra|RECR
Cassia Crossbill|Loxia sinesciuris|CACR
White-winged Crossbill|Loxia leucoptera|WWCR
European Goldfinch|Carduelis carduelis|EGOL|EUGO
*Pine Siskin|Spinus pinus|PISI
**American Goldfinch|Spinus tristis|AGOL|AMGO|Carduelis tristis
*Lesser Goldfinch|Spinus psaltria|LEGO
Lawrence's Goldfinch|Spinus lawrencei|LAGO

Lapland Longspur|Calcarius lapponicus|LALO
Chestnut-collared Longspur|Calcarius ornatus|CCLO
Smith's Longspur|Calcarius pictus|SMLO
Thick-billed Longspur|Rhynchophanes mccownii|TBLO|McCown's Longspur
Snow Bunting|Plectrophenax nivalis|SNBU
McKay's Bunting|Plectrophenax hyperboreus|MKBU
Rustic Bunting|Emberiza rustica|RUBU

Rufous-winged Sparrow|Peucaea carpalis|RWSP
Botteri's Sparrow|Peucaea botterii|BOSP
Cassin's Sparrow|Peucaea cassinii|CASP
Bachman's Sparrow|Peucaea aestivalis|BACS
Grasshopper Sparrow|Ammodramus savannarum|GRSP
Olive Sparrow|Arremonops rufivirgatus|OLSP
Five-striped Sparrow|Amphispizopsis quinquestriata|FSSP
Black-throated Sparrow|Amphispiza bilineata|BTSP
Lark Sparrow|Chondestes grammacus|LASP
Lark Bunting|Calamospiza melanocorys|LARB
*Chipping Sparrow|Spizella passerina|CHSP
Clay-colored Sparrow|Spizella pallida|CCSP
Black-chinned Sparrow|Spizella atrogularis|BCSP
Field Sparrow|Spizella pusilla|FISP
Brewer's Sparrow|Spizella breweri|BRSP
Fox Sparrow|Passerella iliaca|FOSP
American Tree Sparrow|Spizelloides arborea|ATSP
**Dark-eyed Junco|Junco hyemalis|DEJU|Slate-colored Junco|Oregon Junco|Gray-headed Junco
Yellow-eyed Junco|Junco phaeonotus|YEJU
*White-crowned Sparrow|Zonotrichia leucophrys|WCSP
Golden-crowned Sparrow|Zonotrichia atricapilla|GCSP
Harris's Sparrow|Zonotrichia querula|HASP
*White-throated Sparrow|Zonotrichia albicollis|WTSP
Sagebrush Sparrow|Artemisiospiza nevadensis|SABS|Sage Sparrow
Bell's Sparrow|Artemisiospiza belli|BESP|Sage Sparrow
Vesper Sparrow|Pooecetes gramineus|VESP
LeConte's Sparrow|Ammospiza leconteii|LCSP
Seaside Sparrow|Ammospiza maritima|SESP
Nelson's Sparrow|Ammospiza nelsoni|NESP|Nelson's Sharp-tailed Sparrow
Saltmarsh Sparrow|Ammospiza caudacuta|SALS|Saltmarsh Sharp-tailed Sparrow
Baird's Sparrow|Centronyx bairdii|BAIS
Henslow's Sparrow|Centronyx henslowii|HESP
Savannah Sparrow|Passerculus sandwichensis|SAVS|Ipswich Sparrow
**Song Sparrow|Melospiza melodia|SOSP
Lincoln's Sparrow|Melospiza lincolnii|LISP
Swamp Sparrow|Melospiza georgiana|SWSP
Canyon Towhee|Melozone fusca|CANT|Brown Towhee
Abert's Towhee|Melozone aberti|ABTO
California Towhee|Melozone crissalis|CALT|Brown Towhee
Rufous-crowned Sparrow|Aimophila ruficeps|RCSP
Green-tailed Towhee|Pipilo chlorurus|GTTO
*Spotted Towhee|Pipilo maculatus|SPTO|Rufous-sided Towhee
*Eastern Towhee|Pipilo erythrophthalmus|EATO|Rufous-sided Towhee

Puerto Rican Tanager|Nesospingus speculiferus|PRTA
Western Spindalis|Spindalis zena|WESP|Stripe-headed Tanager
Puerto Rican Spindalis|Spindalis portoricensis|PRSP|Reina Mora
Yellow-breasted Chat|Icteria virens|YBCH
Yellow-headed Blackbird|Xanthocephalus xanthocephalus|YHBL
Bobolink|Dolichonyx oryzivorus|BOBO
Chihuahuan Meadowlark|Sturnella lilianae|CHME|Lilian's Meadowlark
*Eastern Meadowlark|Sturnella magna|EAME
*Western Meadowlark|Sturnella neglecta|WEME
Puerto Rican Oriole|Icterus portoricensis|PROR
*Baltimore Oriole|Icterus galbula|BAOR|Northern Oriole
*Bullock's Oriole|Icterus bullockii|BUOR|Northern Oriole
*Orchard Oriole|Icterus spurius|OROR
Hooded Oriole|Icterus cucullatus|HOOR
Venezuelan Troupial|Icterus icterus|VETR
Spot-breasted Oriole|Icterus pectoralis|SBOR
Altamira Oriole|Icterus gularis|ALOR
Audubon's Oriole|Icterus graduacauda|AUOR
Scott's Oriole|Icterus parisorum|SCOR
**Red-winged Blackbird|Agelaius phoeniceus|RWBL
Tricolored Blackbird|Agelaius tricolor|TRBL
Yellow-shouldered Blackbird|Agelaius xanthomus|YSBL
Shiny Cowbird|Molothrus bonariensis|SHCO
Bronzed Cowbird|Molothrus aeneus|BROC
*Brown-headed Cowbird|Molothrus ater|BHCO
Rusty Blackbird|Euphagus carolinus|RUBL
*Brewer's Blackbird|Euphagus cyanocephalus|BRBL
*Common Grackle|Quiscalus quiscula|COGR
Boat-tailed Grackle|Quiscalus major|BTGR
*Great-tailed Grackle|Quiscalus mexicanus|GTGR
Greater Antillean Grackle|Quiscalus niger|GAGR

*Ovenbird|Seiurus aurocapilla|OVEN
Worm-eating Warbler|Helmitheros vermivorum|WEWA
Louisiana Waterthrush|Parkesia motacilla|LOWA
Northern Waterthrush|Parkesia noveboracensis|NOWA
Golden-winged Warbler|Vermivora chrysoptera|GWWA
Blue-winged Warbler|Vermivora cyanoptera|BWWA
*Black-and-white Warbler|Mniotilta varia|BAWW
Prothonotary Warbler|Protonotaria citrea|PROW
Swainson's Warbler|Limnothlypis swainsonii|SWWA
Tennessee Warbler|Leiothlypis peregrina|TEWA
Orange-crowned Warbler|Leiothlypis celata|OCWA
Colima Warbler|Leiothlypis crissalis|COLW
Lucy's Warbler|Leiothlypis luciae|LUWA
Nashville Warbler|Leiothlypis ruficapilla|NAWA
Virginia's Warbler|Leiothlypis virginiae|VIWA
Connecticut Warbler|Oporornis agilis|CONW
MacGillivray's Warbler|Geothlypis tolmiei|MGWA
Mourning Warbler|Geothlypis philadelphia|MOWA
Kentucky Warbler|Geothlypis formosa|KEWA
*Common Yellowthroat|Geothlypis trichas|COYE
Elfin-woods Warbler|Setophaga angelae|EWWA
Hooded Warbler|Setophaga citrina|HOWA
*American Redstart|Setophaga ruticilla|AMRE
Kirtland's Warbler|Setophaga kirtlandii|KIWA|Dendroica kirtlandii
Cape May Warbler|Setophaga tigrina|CMWA
Cerulean Warbler|Setophaga cerulea|CERW
*Northern Parula|Setophaga americana|NOPA
Tropical Parula|Setophaga pitiayumi|TRPA
Magnolia Warbler|Setophaga magnolia|MAWA
Bay-breasted Warbler|Setophaga castanea|BBWA
Blackburnian Warbler|Setophaga fusca|BLBW
**Yellow Warbler|Setophaga petechia|YEWA|Northern Yellow Warbler|Mangrove Yellow Warbler|Dendroica petechia
Chestnut-sided Warbler|Setophaga pensylvanica|CSWA
Blackpoll Warbler|Setophaga striata|BLPW
Black-throated Blue Warbler|Setophaga caerulescens|BTBW
Palm Warbler|Setophaga palmarum|PAWA
*Pine Warbler|Setophaga pinus|PIWA
*Yellow-rumped Warbler|Setophaga coronata|YRWA|Myrtle Warbler|Audubon's Warbler|MYWA|AUWA
Yellow-throated Warbler|Setophaga dominica|YTWA
Prairie Warbler|Setophaga discolor|PRAW
Adelaide's Warbler|Setophaga adelaidae|ADWA
Grace's Warbler|Setophaga graciae|GRWA
Black-throated Gray Warbler|Setophaga nigrescens|BTYW
Townsend's Warbler|Setophaga townsendi|TOWA
Hermit Warbler|Setophaga occidentalis|HEWA
Golden-cheeked Warbler|Setophaga chrysoparia|GCWA
Black-throated Green Warbler|Setophaga virens|BTNW
Rufous-capped Warbler|Basileuterus rufifrons|RCWA
Canada Warbler|Cardellina canadensis|CAWA
Wilson's Warbler|Cardellina pusilla|WIWA
Red-faced Warbler|Cardellina rubrifrons|RFWA
Painted Redstart|Myioborus pictus|PARE

Hepatic Tanager|Piranga flava|HETA
*Summer Tanager|Piranga rubra|SUTA
*Scarlet Tanager|Piranga olivacea|SCTA
*Western Tanager|Piranga ludoviciana|WETA
Flame-colored Tanager|Piranga bidentata|FCTA
**Northern Cardinal|Cardinalis cardinalis|NOCA
Pyrrhuloxia|Cardinalis sinuatus|PYRR
*Rose-breasted Grosbeak|Pheucticus ludovicianus|RBGR
*Black-headed Grosbeak|Pheucticus melanocephalus|BHGR
Blue Grosbeak|Passerina caerulea|BLGR
Lazuli Bunting|Passerina amoena|LAZB
*Indigo Bunting|Passerina cyanea|INBU
Varied Bunting|Passerina versicolor|VABU
*Painted Bunting|Passerina ciris|PABU
Dickcissel|Spiza americana|DICK
Red-crested Cardinal|Paroaria coronata|RCCA
Yellow-billed Cardinal|Paroaria capitata|YBCA
Saffron Finch|Sicalis flaveola|SAFI
Bananaquit|Coereba flaveola|BANA|Reinita
Yellow-faced Grassquit|Tiaris olivaceus|YFGR
Puerto Rican Bullfinch|Melopyrrha portoricensis|PRBU
Lesser Antillean Bullfinch|Loxigilla noctis|LANB
Black-faced Grassquit|Melanospiza bicolor|BFGR
Morelet's Seedeater|Sporophila morelleti|MOSE|White-collared Seedeater
`;
