function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Salts and prodrug esters, which a prescription can omit: "amlodipine" for amlodipine besylate. */
export const SALT_WORDS = createWordSet(`
  acetate axetil besylate bisulfate bitartrate bromide calcium carbonate chloride cilexetil citrate
  dihydrochloride dimesylate dipotassium disodium erbumine etexilate fumarate gluconate hyclate
  hydrobromide hydrochloride lactate magnesium malate maleate medoxomil mesylate nitrate oxalate
  phosphate potassium proxetil sodium succinate sulfate tartrate tosylate tromethamine
`);

/**
 * Drugs whose salts or esters differ in use or dose. The salt is part of their name, even when only
 * one salt has been imported: "calcium" and "metoprolol" never find calcium acetate or a tartrate.
 */
export const SALT_SPECIFIC_DRUGS = createWordSet(`
  aluminum ammonium barium bismuth calcium chromic copper cupric ferric ferrous iron lithium
  magnesium manganese potassium selenium silver sodium stannous strontium zinc
  betamethasone diclofenac erythromycin fluticasone hydrocortisone hydroxyzine methylprednisolone
  metoprolol mycophenolate prednisolone quinidine sevelamer
`);

/**
 * Drugs that are made for several routes. A prescription without a route never gets their
 * non-oral label, even when it is the only one that has been imported.
 */
export const MULTI_ROUTE_DRUGS = createWordSet(`
  acetaminophen acyclovir albuterol amiodarone ampicillin atropine azithromycin bacitracin
  betamethasone bisacodyl budesonide bumetanide calcitriol calcium cefuroxime chlorhexidine
  ciprofloxacin clindamycin clonidine clotrimazole cyanocobalamin cyclosporine dexamethasone
  diazepam diclofenac digoxin diltiazem diphenhydramine doxepin doxercalciferol doxycycline
  erythromycin esomeprazole estradiol famotidine fentanyl fluconazole fluticasone folic furosemide
  gentamicin glycerin haloperidol hydralazine hydrocortisone hydromorphone ibuprofen ipratropium
  ketoconazole ketorolac labetalol levofloxacin levothyroxine lidocaine linezolid lorazepam
  magnesium methylprednisolone metoclopramide metoprolol metronidazole miconazole minoxidil
  mometasone morphine moxifloxacin neomycin nitroglycerin nystatin ofloxacin ondansetron
  pantoprazole paricalcitol potassium prednisolone promethazine rifampin sodium tacrolimus
  terbinafine timolol tobramycin triamcinolone vancomycin verapamil
`);

/** Words that change neither the ingredient nor the route. */
export const NEUTRAL_WORDS = createWordSet(`
  anhydrous hydrate hemihydrate monohydrate sesquihydrate dihydrate trihydrate tetrahydrate
  pentahydrate hexahydrate heptahydrate decahydrate natural synthetic usp bp
  chewable coated film for liquid powder solution suspension
`);

/** Abbreviations and international spellings of one word. */
export const WORD_SYNONYMS = new Map(
  Object.entries({
    aciclovir: 'acyclovir',
    adrenaline: 'epinephrine',
    aluminium: 'aluminum',
    besilate: 'besylate',
    cefalexin: 'cephalexin',
    ciclosporin: 'cyclosporine',
    colecalciferol: 'cholecalciferol',
    frusemide: 'furosemide',
    hbr: 'hydrobromide',
    hcl: 'hydrochloride',
    hctz: 'hydrochlorothiazide',
    kcl: 'potassium chloride',
    mesilate: 'mesylate',
    paracetamol: 'acetaminophen',
    rifampicin: 'rifampin',
    salbutamol: 'albuterol',
    sulphate: 'sulfate',
  })
);

/** Other names of a whole ingredient. */
export const INGREDIENT_SYNONYMS = new Map(
  Object.entries({
    'acetylsalicylic acid': 'aspirin',
    'epoetin alfa': 'epoetin',
    erythropoietin: 'epoetin',
    'ethyl alcohol': 'alcohol',
    senna: 'sennosides',
    'sennosides a and b': 'sennosides',
    'tetraferric tricitrate': 'ferric citrate',
  })
);
