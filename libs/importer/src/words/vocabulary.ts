// Without case or accents, in English, Vietnamese, German, French and Spanish. The longest phrase wins.

export const HEADING_WORDS = {
    date: "date, dates, dated, datum, fecha, ngay thang, rechnungsdatum, ablesedatum",
    day: "day, ngay, tag, jour, dia",
    month: "month, months, mo, thang, monat, mois, mes",
    year: "year, yr, nam, jahr, annee, ano",
    period: "period, cycle, ky, zeitraum, abrechnungszeitraum, periode, periodo",
    start: "start, starting, from, begin, beginning, opening, tu, dau, bat dau, von, beginn, anfang, debut, du, desde, inicio, inicial",
    end: "end, ending, to, until, through, thru, closing, den, cuoi, ket thuc, bis, ende, fin, au, hasta",
    due: "due, deadline, han, den han, fallig, falligkeit, echeance, vencimiento",
    paid: "paid, payment, payments, settle up, thanh toan, da tra, tra, bezahlt, zahlung, paye, paiement, pagado, pago",
    days: "days, dur, duration, number of days, no of days, so ngay, tage, dauer, jours, duree, dias",
    money: "amount, amt, cost, costs, price, charge, charges, bill, bills, billed, spent, spend, expense, tien, so tien, thanh tien, chi phi, phi, cuoc, betrag, kosten, preis, rechnungsbetrag, montant, cout, prix, importe, monto, coste, costo, precio",
    total: "total, totals, grand total, subtotal, sum, gross, incl vat, inc vat, including vat, including tax, incl tax, with tax, after tax, incl gst, tong, tong cong, cong, sau thue, gesamt, gesamtbetrag, summe, brutto, inkl mwst, ttc, con iva, suma",
    net: "net, excl vat, ex vat, excl tax, excl gst, before tax, pre tax, truoc thue, chua thue, netto, ht, neto, base imponible, sin iva",
    part: "tax, taxes, vat, gst, hst, fee, fees, supply, delivery, distribution, standing, fixed, base, discount, credit, late, gtgt, thue, mwst, ust, steuer, grundpreis, tva, iva, impuesto, impuestos",
    average:
        "average, avg, mean, median, min, max, balance, trung binh, so du, durchschnitt, saldo, moyenne, solde, promedio",
    other: "per, rate, daily, unit price, unit cost, temp, temperature, degree, hdd, cdd, generated, exported, export, solar, account, number, no, id, ref, share, each, change, difference, cumulative, ytd, budget, percent, factor, multiplier, don gia, stt, moi nguoi, pro, arbeitspreis, nr, par, por",
    use: "usage, use, used, consumption, consumed, quantity, qty, volume, tieu thu, san luong, so luong, su dung, verbrauch, menge, consommation, conso, consumo",
    count: "so",
    reading: "reading, readings, read, meter, index, chi so, cong to, zahlerstand, stand, releve, lectura",
    previous: "previous, prev, prior, last, old, cu, truoc, alt, alter, ancien, precedent, anterior",
    current: "current, present, new, moi, neu, neuer, nouvel, nouveau",
    estimated: "estimated, estimate, uoc tinh, tam tinh, geschatzt, estime, estimee, estimado, estimada",
    unit: "unit, units, uom, don vi, einheit, unite, unidad",
    currency: "currency, tien te, wahrung, devise, moneda",
    category: "category, utility, danh muc, hang muc, kategorie, categorie, categoria",
    type: "type, kind, service, item, provider, supplier, company, payee, vendor, name, loai, dich vu, khoan, nha cung cap, art, anbieter, fournisseur, tipo, servicio, proveedor, concepto",
    note: "note, notes, comment, comments, remark, remarks, memo, description, details, ghi chu, dien giai, mo ta, noi dung, notiz, bemerkung, beschreibung, remarque, commentaire, libelle, nota, notas, observaciones, descripcion",
    spending:
        "rent, mortgage, insurance, groceries, grocery, food, dining, restaurant, parking, loan, gym, petrol, gasoline, gas fuel, gas station, salary, income, tien nha, tien phong, thue nha, gui xe, an uong, miete, versicherung, loyer, assurance, alquiler, renta, seguro",
} as const;

export const UTILITY_WORDS = {
    electricity:
        "electricity, electric, electrical, elec, power, hydro, dien, dien nang, strom, electricite, electricidad, luz",
    gas: "gas, natural gas, propane, lpg, ga, khi dot, erdgas, gaz",
    water: "water, nuoc, wasser, eau, agua",
    sewer: "sewer, sewage, wastewater, waste water, nuoc thai, abwasser, assainissement, alcantarillado",
    internet: "internet, broadband, wifi, wi fi, fibre, fiber, mang, dsl",
    heating: "heating, heat, heizung, fernwarme, chauffage, calefaccion",
    oil: "oil, heating oil, fuel oil, heizol, fioul, mazout, gasoil",
    waste: "trash, garbage, waste, refuse, rubbish, recycling, rac, mull, abfall, ordures, dechets, basura",
    phone: "phone, telephone, mobile, dien thoai, telefon, handy, telefono, movil",
    television: "tv, television, cable, truyen hinh, rundfunk",
    utilities: "utilities, energy, tien ich, dien nuoc, nebenkosten, energie, energia",
} as const;
export type Utility = keyof typeof UTILITY_WORDS;

/** Each unit's spellings, and the utilities that it measures, likeliest first. */
export const UNITS = {
    kWh: { words: "kwh, kw h, kwhs, kilowatt hours", of: ["electricity", "gas", "heating"] },
    "m³": { words: "m3, cubic meters, cubic metres, cbm, khoi", of: ["water", "gas", "sewer"] },
    ccf: { words: "ccf, hcf", of: ["gas", "water", "sewer", "heating"] },
    therms: { words: "therm, therms", of: ["gas", "heating"] },
    GJ: { words: "gj", of: ["gas", "heating"] },
    gal: { words: "gal, gallon, gallons", of: ["water", "oil", "gas"] },
    L: { words: "litre, litres, liter, liters, litros", of: ["water", "oil", "gas"] },
    kL: { words: "kl", of: ["water"] },
} as const satisfies Record<string, { words: string; of: Utility[] }>;
export type Unit = keyof typeof UNITS;

/** Those that are no ordinary word, so that a heading can name them. */
export const CURRENCY_CODES = "usd eur gbp vnd cad aud nzd chf jpy inr sgd mxn sek nok dkk pln czk".split(" ");

/** Three letters or more of any of these name the month. */
export const MONTH_NAMES = [
    "january januar janner janvier enero",
    "february februar fevrier febrero",
    "march marz mrz mars marzo",
    "april avril abril",
    "may mai mayo",
    "june juni juin junio",
    "july juli juillet julio",
    "august aout agosto",
    "september septembre septiembre",
    "october oktober octobre octubre",
    "november novembre noviembre",
    "december dezember decembre diciembre",
].map((names) => names.split(" "));
