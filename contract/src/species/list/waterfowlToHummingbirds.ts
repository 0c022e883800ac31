export const WATERFOWL_TO_HUMMINGBIRDS = `
Black-bellied Whistling-Duck|Dendrocygna autumnalis|BBWD
West Indian Whistling-Duck|Dendrocygna arborea|WIWD
Fulvous Whistling-Duck|Dendrocygna bicolor|FUWD|Fulvous Tree Duck
Emperor Goose|Anser canagicus|EMGO
*Snow Goose|Anser caerulescens|SNGO|Blue Goose|Chen caerulescens
Ross's Goose|Anser rossii|ROGO
Greater White-fronted Goose|Anser albifrons|GWFG
Brant|Branta bernicla|BRAN|Black Brant
Barnacle Goose|Branta leucopsis|BARG
Cackling Goose|Branta hutchinsii|CACG
**Canada Goose|Branta canadensis|CANG|Canadian Goose
Hawaiian Goose|Branta sandvicensis|HAGO|Nene
*Mute Swan|Cygnus olor|MUSW
Trumpeter Swan|Cygnus buccinator|TRUS
Tundra Swan|Cygnus columbianus|TUSW|Whistling Swan
Egyptian Goose|Alopochen aegyptiaca|EGGO
Muscovy Duck|Cairina moschata|MUDU
*Wood Duck|Aix sponsa|WODU
*Blue-winged Teal|Spatula discors|BWTE
Cinnamon Teal|Spatula cyanoptera|CITE
*Northern Shoveler|Spatula clypeata|NSHO
*Gadwall|Mareca strepera|GADW
Eurasian Wigeon|Mareca penelope|EUWI
*American Wigeon|Mareca americana|AMWI|Baldpate
Laysan Duck|Anas laysanensis|LAYD
Hawaiian Duck|Anas wyvilliana|HAWD|Koloa
**Mallard|Anas platyrhynchos|MALL|Mallard Duck
Mexican Duck|Anas diazi|MEDU
American Black Duck|Anas rubripes|ABDU
Mottled Duck|Anas fulvigula|MODU
White-cheeked Pintail|Anas bahamensis|WCHP
*Northern Pintail|Anas acuta|NOPI
*Green-winged Teal|Anas crecca|GWTE
Canvasback|Aythya valisineria|CANV
Redhead|Aythya americana|REDH
*Ring-necked Duck|Aythya collaris|RNDU
Tufted Duck|Aythya fuligula|TUDU
Greater Scaup|Aythya marila|GRSC
*Lesser Scaup|Aythya affinis|LESC
Steller's Eider|Polysticta stelleri|STEI
Spectacled Eider|Somateria fischeri|SPEI
King Eider|Somateria spectabilis|KIEI
*Common Eider|Somateria mollissima|COEI
Harlequin Duck|Histrionicus histrionicus|HADU
Surf Scoter|Melanitta perspicillata|SUSC
White-winged Scoter|Melanitta deglandi|WWSC
Black Scoter|Melanitta americana|BLSC
Long-tailed Duck|Clangula hyemalis|LTDU|Oldsquaw
*Bufflehead|Bucephala albeola|BUFF
Common Goldeneye|Bucephala clangula|COGO
Barrow's Goldeneye|Bucephala islandica|BAGO
*Hooded Merganser|Lophodytes cucullatus|HOME
*Common Merganser|Mergus merganser|COME
Red-breasted Merganser|Mergus serrator|RBME
Masked Duck|Nomonyx dominicus|MADU
*Ruddy Duck|Oxyura jamaicensis|RUDU

Plain Chachalaca|Ortalis vetula|PLCH
Mountain Quail|Oreortyx pictus|MOUQ
*Northern Bobwhite|Colinus virginianus|NOBO|Bobwhite Quail
Scaled Quail|Callipepla squamata|SCQU
*California Quail|Callipepla californica|CAQU
*Gambel's Quail|Callipepla gambelii|GAQU
Montezuma Quail|Cyrtonyx montezumae|MONQ|Mearns's Quail
**Wild Turkey|Meleagris gallopavo|WITU|Turkey
*Ruffed Grouse|Bonasa umbellus|RUGR
Greater Sage-Grouse|Centrocercus urophasianus|GRSG|Sage Grouse
Gunnison Sage-Grouse|Centrocercus minimus|GUSG
Spruce Grouse|Canachites canadensis|SPGR|Falcipennis canadensis
Willow Ptarmigan|Lagopus lagopus|WIPT
Rock Ptarmigan|Lagopus muta|ROPT
White-tailed Ptarmigan|Lagopus leucura|WTPT
Dusky Grouse|Dendragapus obscurus|DUGR|Blue Grouse
Sooty Grouse|Dendragapus fuliginosus|SOGR|Blue Grouse
Sharp-tailed Grouse|Tympanuchus phasianellus|STGR
Greater Prairie-Chicken|Tympanuchus cupido|GRPC|Attwater's Prairie-Chicken
Lesser Prairie-Chicken|Tympanuchus pallidicinctus|LEPC
Gray Partridge|Perdix perdix|GRAP|Hungarian Partridge
*Ring-necked Pheasant|Phasianus colchicus|RNEP
Kalij Pheasant|Lophura leucomelanos|KAPH
Indian Peafowl|Pavo cristatus|INPE|Peacock
Gray Francolin|Ortygornis pondicerianus|GRAF
Black Francolin|Francolinus francolinus|BLFR
Red Junglefowl|Gallus gallus|REJU
Himalayan Snowcock|Tetraogallus himalayensis|HISN
Chukar|Alectoris chukar|CHUK
Erckel's Francolin|Pternistis erckelii|ERFR|Erckel's Spurfowl

American Flamingo|Phoenicopterus ruber|AMFL
Least Grebe|Tachybaptus dominicus|LEGR
*Pied-billed Grebe|Podilymbus podiceps|PBGR
Horned Grebe|Podiceps auritus|HOGR
Red-necked Grebe|Podiceps grisegena|RNGR
Eared Grebe|Podiceps nigricollis|EAGR
Western Grebe|Aechmophorus occidentalis|WEGR
Clark's Grebe|Aechmophorus clarkii|CLGR

*Rock Pigeon|Columba livia|ROPI|Rock Dove|Feral Pigeon
Scaly-naped Pigeon|Patagioenas squamosa|SNPI
White-crowned Pigeon|Patagioenas leucocephala|WCPI
Red-billed Pigeon|Patagioenas flavirostris|RBPI
Plain Pigeon|Patagioenas inornata|PLAP
Band-tailed Pigeon|Patagioenas fasciata|BTPI
*Eurasian Collared-Dove|Streptopelia decaocto|EUCD
Spotted Dove|Spilopelia chinensis|SPDO
Zebra Dove|Geopelia striata|ZEBD
Inca Dove|Columbina inca|INDO
Common Ground Dove|Columbina passerina|CGDO
Ruddy Ground Dove|Columbina talpacoti|RGDO
Ruddy Quail-Dove|Geotrygon montana|RUQD
Key West Quail-Dove|Geotrygon chrysia|KWQD
Bridled Quail-Dove|Geotrygon mystacea|BRQD
White-tipped Dove|Leptotila verreauxi|WTDO
White-winged Dove|Zenaida asiatica|WWDO
Zenaida Dove|Zenaida aurita|ZEND
**Mourning Dove|Zenaida macroura|MODO

Smooth-billed Ani|Crotophaga ani|SBAN
Groove-billed Ani|Crotophaga sulcirostris|GBAN
*Greater Roadrunner|Geococcyx californianus|GRRO
*Yellow-billed Cuckoo|Coccyzus americanus|YBCU
Mangrove Cuckoo|Coccyzus minor|MACU
Black-billed Cuckoo|Coccyzus erythropthalmus|BBCU
Puerto Rican Lizard-Cuckoo|Coccyzus vieilloti|PRLC

Lesser Nighthawk|Chordeiles acutipennis|LENI
*Common Nighthawk|Chordeiles minor|CONI
Antillean Nighthawk|Chordeiles gundlachii|ANNI
Common Pauraque|Nyctidromus albicollis|COPA
Common Poorwill|Phalaenoptilus nuttallii|COPO
Chuck-will's-widow|Antrostomus carolinensis|CWWI
Buff-collared Nightjar|Antrostomus ridgwayi|BCNI
Eastern Whip-poor-will|Antrostomus vociferus|EWPW
Mexican Whip-poor-will|Antrostomus arizonae|MWPW
Puerto Rican Nightjar|Antrostomus noctitherus|PRNI

Black Swift|Cypseloides niger|BLSW
*Chimney Swift|Chaetura pelagica|CHSW
Vaux's Swift|Chaetura vauxi|VASW
White-throated Swift|Aeronautes saxatalis|WTSW

Mexican Violetear|Colibri thalassinus|MEVI|Green Violetear
Puerto Rican Mango|Anthracothorax aurulentus|PRMA|Antillean Mango
Green Mango|Anthracothorax viridis|GRMA
Green-throated Carib|Eulampis holosericeus|GTCA
Rivoli's Hummingbird|Eugenes fulgens|RIHU|Magnificent Hummingbird
Blue-throated Mountain-gem|Lampornis clemenciae|BTMG|Blue-throated Hummingbird
Lucifer Hummingbird|Calothorax lucifer|LUHU
**Ruby-throated Hummingbird|Archilochus colubris|RTHU
*Black-chinned Hummingbird|Archilochus alexandri|BCHU
*Anna's Hummingbird|Calypte anna|ANHU
Costa's Hummingbird|Calypte costae|COHU
Calliope Hummingbird|Selasphorus calliope|CAHU
*Rufous Hummingbird|Selasphorus rufus|RUHU
Allen's Hummingbird|Selasphorus sasin|ALHU
Broad-tailed Hummingbird|Selasphorus platycercus|BTHU
Puerto Rican Emerald|Riccordia maugaeus|PREM
Broad-billed Hummingbird|Cynanthus latirostris|BBIH
White-eared Hummingbird|Basilinna leucotis|WEHU
Antillean Crested Hummingbird|Orthorhyncus cristatus|ANCH
Violet-crowned Hummingbird|Ramosomyia violiceps|VCHU
Berylline Hummingbird|Saucerottia beryllina|BEHU
Buff-bellied Hummingbird|Amazilia yucatanensis|BBEH
`;
