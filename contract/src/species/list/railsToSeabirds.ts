export const RAILS_TO_SEABIRDS = `
Ridgway's Rail|Rallus obsoletus|RIRA
Clapper Rail|Rallus crepitans|CLRA
King Rail|Rallus elegans|KIRA
*Virginia Rail|Rallus limicola|VIRA
Sora|Porzana carolina|SORA
Common Gallinule|Gallinula galeata|COGA|Common Moorhen
Hawaiian Coot|Fulica alai|HACO
*American Coot|Fulica americana|AMCO
Purple Gallinule|Porphyrio martinicus|PUGA
Gray-headed Swamphen|Porphyrio poliocephalus|GHSW|Purple Swamphen
Yellow Rail|Coturnicops noveboracensis|YERA
Black Rail|Laterallus jamaicensis|BLRA
Limpkin|Aramus guarauna|LIMP
*Sandhill Crane|Antigone canadensis|SACR|Grus canadensis
Whooping Crane|Grus americana|WHCR

Black-necked Stilt|Himantopus mexicanus|BNST|Hawaiian Stilt
American Avocet|Recurvirostra americana|AMAV
American Oystercatcher|Haematopus palliatus|AMOY
Black Oystercatcher|Haematopus bachmani|BLOY
*Black-bellied Plover|Pluvialis squatarola|BBPL
American Golden-Plover|Pluvialis dominica|AMGP|Lesser Golden-Plover
Pacific Golden-Plover|Pluvialis fulva|PAGP|Kolea
**Killdeer|Charadrius vociferus|KILL
Common Ringed Plover|Charadrius hiaticula|CRPL
*Semipalmated Plover|Charadrius semipalmatus|SEPL
*Piping Plover|Charadrius melodus|PIPL
Wilson's Plover|Anarhynchus wilsonia|WIPL|Charadrius wilsonia
Mountain Plover|Anarhynchus montanus|MOPL|Charadrius montanus
Snowy Plover|Anarhynchus nivosus|SNPL|Charadrius nivosus
Upland Sandpiper|Bartramia longicauda|UPSA|Upland Plover
Bristle-thighed Curlew|Numenius tahitiensis|BTCU
Whimbrel|Numenius phaeopus|WHIM|Hudsonian Whimbrel
*Long-billed Curlew|Numenius americanus|LBCU
Bar-tailed Godwit|Limosa lapponica|BTGO
Hudsonian Godwit|Limosa haemastica|HUGO
*Marbled Godwit|Limosa fedoa|MAGO
Ruddy Turnstone|Arenaria interpres|RUTU
Black Turnstone|Arenaria melanocephala|BLTU
Red Knot|Calidris canutus|REKN
Surfbird|Calidris virgata|SURF
Ruff|Calidris pugnax|RUFF
Sharp-tailed Sandpiper|Calidris acuminata|SPTS
Stilt Sandpiper|Calidris himantopus|STSA
Curlew Sandpiper|Calidris ferruginea|CUSA
Red-necked Stint|Calidris ruficollis|RNST
*Sanderling|Calidris alba|SAND
Dunlin|Calidris alpina|DUNL
Rock Sandpiper|Calidris ptilocnemis|ROSA
Purple Sandpiper|Calidris maritima|PUSA
Baird's Sandpiper|Calidris bairdii|BASA
*Least Sandpiper|Calidris minutilla|LESA
White-rumped Sandpiper|Calidris fuscicollis|WRSA
Buff-breasted Sandpiper|Calidris subruficollis|BBSA
Pectoral Sandpiper|Calidris melanotos|PESA
Semipalmated Sandpiper|Calidris pusilla|SESA
Western Sandpiper|Calidris mauri|WESA
Short-billed Dowitcher|Limnodromus griseus|SBDO
Long-billed Dowitcher|Limnodromus scolopaceus|LBDO
American Woodcock|Scolopax minor|AMWO|Timberdoodle
Wilson's Snipe|Gallinago delicata|WISN|Common Snipe
*Spotted Sandpiper|Actitis macularius|SPSA
Solitary Sandpiper|Tringa solitaria|SOSA
Gray-tailed Tattler|Tringa brevipes|GTTA
Wandering Tattler|Tringa incana|WATA
Lesser Yellowlegs|Tringa flavipes|LEYE
*Willet|Tringa semipalmata|WILL
*Greater Yellowlegs|Tringa melanoleuca|GRYE
Wood Sandpiper|Tringa glareola|WOSA
Wilson's Phalarope|Phalaropus tricolor|WIPH
Red-necked Phalarope|Phalaropus lobatus|RNPH|Northern Phalarope
Red Phalarope|Phalaropus fulicarius|REPH

Great Skua|Stercorarius skua|GRSK
South Polar Skua|Stercorarius maccormicki|SPSK
Pomarine Jaeger|Stercorarius pomarinus|POJA
Parasitic Jaeger|Stercorarius parasiticus|PAJA
Long-tailed Jaeger|Stercorarius longicaudus|LTJA
Dovekie|Alle alle|DOVE
Common Murre|Uria aalge|COMU
Thick-billed Murre|Uria lomvia|TBMU
Razorbill|Alca torda|RAZO
Black Guillemot|Cepphus grylle|BLGU
Pigeon Guillemot|Cepphus columba|PIGU
Marbled Murrelet|Brachyramphus marmoratus|MAMU
Kittlitz's Murrelet|Brachyramphus brevirostris|KIMU
Scripps's Murrelet|Synthliboramphus scrippsi|SCMU|Xantus's Murrelet
Guadalupe Murrelet|Synthliboramphus hypoleucus|GUMU|Xantus's Murrelet
Craveri's Murrelet|Synthliboramphus craveri|CRMU
Ancient Murrelet|Synthliboramphus antiquus|ANMU
Cassin's Auklet|Ptychoramphus aleuticus|CAAU
Parakeet Auklet|Aethia psittacula|PAAU
Least Auklet|Aethia pusilla|LEAU
Whiskered Auklet|Aethia pygmaea|WHAU
Crested Auklet|Aethia cristatella|CRAU
Rhinoceros Auklet|Cerorhinca monocerata|RHAU
Atlantic Puffin|Fratercula arctica|ATPU
Horned Puffin|Fratercula corniculata|HOPU
Tufted Puffin|Fratercula cirrhata|TUPU

Black-legged Kittiwake|Rissa tridactyla|BLKI
Red-legged Kittiwake|Rissa brevirostris|RLKI
Ivory Gull|Pagophila eburnea|IVGU
Sabine's Gull|Xema sabini|SAGU
Bonaparte's Gull|Chroicocephalus philadelphia|BOGU
Black-headed Gull|Chroicocephalus ridibundus|BHGU
Little Gull|Hydrocoloeus minutus|LIGU
Ross's Gull|Rhodostethia rosea|ROGU
*Laughing Gull|Leucophaeus atricilla|LAGU
Franklin's Gull|Leucophaeus pipixcan|FRGU
Heermann's Gull|Larus heermanni|HEEG
Short-billed Gull|Larus brachyrhynchus|SBIG|Mew Gull
**Ring-billed Gull|Larus delawarensis|RBGU
*Western Gull|Larus occidentalis|WEGU
Yellow-footed Gull|Larus livens|YFGU
*California Gull|Larus californicus|CAGU
*Herring Gull|Larus argentatus|HERG|American Herring Gull|Larus smithsonianus
Iceland Gull|Larus glaucoides|ICGU|Thayer's Gull
Lesser Black-backed Gull|Larus fuscus|LBBG
Slaty-backed Gull|Larus schistisagus|SBAG
Glaucous-winged Gull|Larus glaucescens|GWGU
Glaucous Gull|Larus hyperboreus|GLGU
Great Black-backed Gull|Larus marinus|GBBG
Brown Noddy|Anous stolidus|BRNO
Black Noddy|Anous minutus|BLNO
Blue-gray Noddy|Anous ceruleus|BGNO
White Tern|Gygis alba|WHTT|Fairy Tern|Manu-o-Ku
Sooty Tern|Onychoprion fuscatus|SOTE
Gray-backed Tern|Onychoprion lunatus|GBAT
Bridled Tern|Onychoprion anaethetus|BRTE
Aleutian Tern|Onychoprion aleuticus|ALTE
*Least Tern|Sternula antillarum|LETE
Gull-billed Tern|Gelochelidon nilotica|GBTE
*Caspian Tern|Hydroprogne caspia|CATE
Black Tern|Chlidonias niger|BLTE
Roseate Tern|Sterna dougallii|ROST
*Common Tern|Sterna hirundo|COTE
Arctic Tern|Sterna paradisaea|ARTE
*Forster's Tern|Sterna forsteri|FOTE
Royal Tern|Thalasseus maximus|ROYT
Sandwich Tern|Thalasseus sandvicensis|SATE
Elegant Tern|Thalasseus elegans|ELTE
Black Skimmer|Rynchops niger|BLSK

White-tailed Tropicbird|Phaethon lepturus|WTTR
Red-billed Tropicbird|Phaethon aethereus|RBTR
Red-tailed Tropicbird|Phaethon rubricauda|RTTR
Red-throated Loon|Gavia stellata|RTLO
Arctic Loon|Gavia arctica|ARLO
Pacific Loon|Gavia pacifica|PALO
*Common Loon|Gavia immer|COLO|Great Northern Diver
Yellow-billed Loon|Gavia adamsii|YBLO

Laysan Albatross|Phoebastria immutabilis|LAAL|Moli
Black-footed Albatross|Phoebastria nigripes|BFAL
Short-tailed Albatross|Phoebastria albatrus|STAL
Wilson's Storm-Petrel|Oceanites oceanicus|WISP
White-faced Storm-Petrel|Pelagodroma marina|WFSP
Fork-tailed Storm-Petrel|Hydrobates furcatus|FTSP
Leach's Storm-Petrel|Hydrobates leucorhous|LESP
Ashy Storm-Petrel|Hydrobates homochroa|ASSP
Band-rumped Storm-Petrel|Hydrobates castro|BSTP
Black Storm-Petrel|Hydrobates melania|BLSP
Tristram's Storm-Petrel|Hydrobates tristrami|TRSP
Least Storm-Petrel|Hydrobates microsoma|LSTP
Northern Fulmar|Fulmarus glacialis|NOFU
Trindade Petrel|Pterodroma arminjoniana|TRPE
Murphy's Petrel|Pterodroma ultima|MUPE
Mottled Petrel|Pterodroma inexpectata|MOPE
Black-capped Petrel|Pterodroma hasitata|BCPE
Hawaiian Petrel|Pterodroma sandwichensis|HAPE|Dark-rumped Petrel|Uau
Bonin Petrel|Pterodroma hypoleuca|BOPE
Fea's Petrel|Pterodroma feae|FEPE
Cook's Petrel|Pterodroma cookii|COPE
Bulwer's Petrel|Bulweria bulwerii|BUPE
Cory's Shearwater|Calonectris borealis|CORS
Wedge-tailed Shearwater|Ardenna pacifica|WTSH
Buller's Shearwater|Ardenna bulleri|BULS
Short-tailed Shearwater|Ardenna tenuirostris|STTS
Sooty Shearwater|Ardenna grisea|SOSH
Great Shearwater|Ardenna gravis|GRSH|Greater Shearwater
Pink-footed Shearwater|Ardenna creatopus|PFSH
Flesh-footed Shearwater|Ardenna carneipes|FFSH
Christmas Shearwater|Puffinus nativitatis|CHSH
Manx Shearwater|Puffinus puffinus|MASH
Newell's Shearwater|Puffinus newelli|NESH
Black-vented Shearwater|Puffinus opisthomelas|BVSH
Sargasso Shearwater|Puffinus lherminieri|SASH|Audubon's Shearwater

Wood Stork|Mycteria americana|WOST
Magnificent Frigatebird|Fregata magnificens|MAFR
Great Frigatebird|Fregata minor|GREF|Iwa
Masked Booby|Sula dactylatra|MABO
Blue-footed Booby|Sula nebouxii|BFBO
Brown Booby|Sula leucogaster|BRBO
Red-footed Booby|Sula sula|RFBO
Northern Gannet|Morus bassanus|NOGA
Anhinga|Anhinga anhinga|ANHI
Brandt's Cormorant|Urile penicillatus|BRAC
Red-faced Cormorant|Urile urile|RFCO
Pelagic Cormorant|Urile pelagicus|PECO
Great Cormorant|Phalacrocorax carbo|GRCO
*Double-crested Cormorant|Nannopterum auritum|DCCO|Phalacrocorax auritus
Neotropic Cormorant|Nannopterum brasilianum|NECO|Olivaceous Cormorant
*American White Pelican|Pelecanus erythrorhynchos|AWPE
*Brown Pelican|Pelecanus occidentalis|BRPE
`;
