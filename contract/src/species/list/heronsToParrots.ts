export const HERONS_TO_PARROTS = `
American Bittern|Botaurus lentiginosus|AMBI
Least Bittern|Botaurus exilis|LEBI|Ixobrychus exilis
**Great Blue Heron|Ardea herodias|GBHE|GBH|Great White Heron
*Great Egret|Ardea alba|GREG|Common Egret
Western Cattle-Egret|Ardea ibis|WECE|Cattle Egret|Bubulcus ibis
*Snowy Egret|Egretta thula|SNEG
Little Blue Heron|Egretta caerulea|LBHE
Tricolored Heron|Egretta tricolor|TRHE|Louisiana Heron
Reddish Egret|Egretta rufescens|REEG
*Green Heron|Butorides virescens|GRHE|Green-backed Heron
*Black-crowned Night Heron|Nycticorax nycticorax|BCNH
Yellow-crowned Night Heron|Nyctanassa violacea|YCNH
*White Ibis|Eudocimus albus|WHIB
Glossy Ibis|Plegadis falcinellus|GLIB
White-faced Ibis|Plegadis chihi|WFIB
Roseate Spoonbill|Platalea ajaja|ROSP

California Condor|Gymnogyps californianus|CACO
*Black Vulture|Coragyps atratus|BLVU
*Turkey Vulture|Cathartes aura|TUVU|Turkey Buzzard
**Osprey|Pandion haliaetus|OSPR
White-tailed Kite|Elanus leucurus|WTKI|Black-shouldered Kite
Hook-billed Kite|Chondrohierax uncinatus|HBKI
Swallow-tailed Kite|Elanoides forficatus|STKI
Golden Eagle|Aquila chrysaetos|GOEA
*Northern Harrier|Circus hudsonius|NOHA|Marsh Hawk
Sharp-shinned Hawk|Accipiter striatus|SSHA
*Cooper's Hawk|Astur cooperii|COHA|Accipiter cooperii
American Goshawk|Astur atricapillus|AGOS|Northern Goshawk|Accipiter gentilis|Accipiter atricapillus|NOGO
**Bald Eagle|Haliaeetus leucocephalus|BAEA
Mississippi Kite|Ictinia mississippiensis|MIKI
Snail Kite|Rostrhamus sociabilis|SNKI|Everglade Kite
Common Black Hawk|Buteogallus anthracinus|COBH
Harris's Hawk|Parabuteo unicinctus|HASH
White-tailed Hawk|Geranoaetus albicaudatus|WTHA
Gray Hawk|Buteo plagiatus|GRHA
*Red-shouldered Hawk|Buteo lineatus|RSHA
Broad-winged Hawk|Buteo platypterus|BWHA
Hawaiian Hawk|Buteo solitarius|HAWH|Io
Short-tailed Hawk|Buteo brachyurus|STHA
Swainson's Hawk|Buteo swainsoni|SWHA
Zone-tailed Hawk|Buteo albonotatus|ZTHA
**Red-tailed Hawk|Buteo jamaicensis|RTHA|Harlan's Hawk
Rough-legged Hawk|Buteo lagopus|RLHA
Ferruginous Hawk|Buteo regalis|FEHA

*American Barn Owl|Tyto furcata|ABOW|Barn Owl|Tyto alba|BANO|BNOW
Flammulated Owl|Psiloscops flammeolus|FLOW
Puerto Rican Owl|Gymnasio nudipes|PRIO|Puerto Rican Screech-Owl
Whiskered Screech-Owl|Megascops trichopsis|WHSO
*Eastern Screech-Owl|Megascops asio|EASO
*Western Screech-Owl|Megascops kennicottii|WESO
**Great Horned Owl|Bubo virginianus|GHOW
Snowy Owl|Bubo scandiacus|SNOW
Northern Hawk Owl|Surnia ulula|NHOW
Northern Pygmy-Owl|Glaucidium gnoma|NOPO
Ferruginous Pygmy-Owl|Glaucidium brasilianum|FEPO
Elf Owl|Micrathene whitneyi|ELOW
Burrowing Owl|Athene cunicularia|BUOW
Spotted Owl|Strix occidentalis|SPOW|Northern Spotted Owl|Mexican Spotted Owl
**Barred Owl|Strix varia|BADO|BDOW
Great Gray Owl|Strix nebulosa|GGOW
Long-eared Owl|Asio otus|LEOW
Short-eared Owl|Asio flammeus|SEOW|Pueo
Boreal Owl|Aegolius funereus|BOOW|Tengmalm's Owl
Northern Saw-whet Owl|Aegolius acadicus|NSWO

Elegant Trogon|Trogon elegans|ELTR|Coppery-tailed Trogon
Puerto Rican Tody|Todus mexicanus|PRTO|San Pedrito
Ringed Kingfisher|Megaceryle torquata|RIKI
*Belted Kingfisher|Megaceryle alcyon|BEKI
Green Kingfisher|Chloroceryle americana|GKIN

Lewis's Woodpecker|Melanerpes lewis|LEWO
Puerto Rican Woodpecker|Melanerpes portoricensis|PRWO
*Red-headed Woodpecker|Melanerpes erythrocephalus|RHWO
Acorn Woodpecker|Melanerpes formicivorus|ACWO
Gila Woodpecker|Melanerpes uropygialis|GIWO
Golden-fronted Woodpecker|Melanerpes aurifrons|GFWO
*Red-bellied Woodpecker|Melanerpes carolinus|RBWO
Williamson's Sapsucker|Sphyrapicus thyroideus|WISA
*Yellow-bellied Sapsucker|Sphyrapicus varius|YBSA
Red-naped Sapsucker|Sphyrapicus nuchalis|RNSA
Red-breasted Sapsucker|Sphyrapicus ruber|RBSA
American Three-toed Woodpecker|Picoides dorsalis|ATTW
Black-backed Woodpecker|Picoides arcticus|BBWO
**Downy Woodpecker|Dryobates pubescens|DOWO|Picoides pubescens
Nuttall's Woodpecker|Dryobates nuttallii|NUWO
Ladder-backed Woodpecker|Dryobates scalaris|LBWO
Red-cockaded Woodpecker|Dryobates borealis|RCWO|Picoides borealis
*Hairy Woodpecker|Dryobates villosus|HAWO|Picoides villosus
White-headed Woodpecker|Dryobates albolarvatus|WHWO
Arizona Woodpecker|Dryobates arizonae|ARWO|Strickland's Woodpecker
*Northern Flicker|Colaptes auratus|NOFL|Yellow-shafted Flicker|Red-shafted Flicker
Gilded Flicker|Colaptes chrysoides|GIFL
*Pileated Woodpecker|Dryocopus pileatus|PIWO

Crested Caracara|Caracara plancus|CRCA
*American Kestrel|Falco sparverius|AMKE|Sparrowhawk
Merlin|Falco columbarius|MERL|Pigeon Hawk
Aplomado Falcon|Falco femoralis|APFA
Gyrfalcon|Falco rusticolus|GYRF
*Peregrine Falcon|Falco peregrinus|PEFA
Prairie Falcon|Falco mexicanus|PRFA

Monk Parakeet|Myiopsitta monachus|MOPA|Quaker Parrot
Nanday Parakeet|Aratinga nenday|NAPA|Black-hooded Parakeet
Green Parakeet|Psittacara holochlorus|GREP
Mitred Parakeet|Psittacara mitratus|MIPA
Red-masked Parakeet|Psittacara erythrogenys|RMPA
White-winged Parakeet|Brotogeris versicolurus|WWPA|Canary-winged Parakeet
Yellow-chevroned Parakeet|Brotogeris chiriri|YCPA
Puerto Rican Parrot|Amazona vittata|PRPO|Puerto Rican Amazon|Iguaca
Red-crowned Parrot|Amazona viridigenalis|RCPA|Red-crowned Amazon
Lilac-crowned Parrot|Amazona finschi|LCPA|Lilac-crowned Amazon
Rose-ringed Parakeet|Psittacula krameri|RRPA
Rosy-faced Lovebird|Agapornis roseicollis|RFLO|Peach-faced Lovebird
`;
