"""ISO 4217 minor-unit exponents. CLDR, and so Babel and Intl, differs for 16 currencies."""

CODES_BY_EXPONENT = {
    0: "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF",
    2: """
        AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BMD BND BOB BRL BSD BTN BWP BYN BZD CAD
        CDF CHF CNY COP CRC CVE CZK DKK DOP DZD EGP ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD
        HKD HNL HTG HUF IDR ILS INR JMD KES KGS KHR KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD
        MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN
        QAR RON RSD RUB SAR SBD SCR SEK SGD SHP SLE SOS SRD STN SZL THB TJS TMT TOP TRY TTD TWD
        TZS UAH USD UYU UZS WST XCD XCG YER ZAR ZMW
    """,
    3: "BHD IQD JOD KWD LYD OMR TND",
}

EXPONENTS = {
    code: exponent for exponent, codes in CODES_BY_EXPONENT.items() for code in codes.split()
}

ARABIC_SYMBOLS = {
    "AED": "د.إ",
    "BHD": "د.ب",
    "EGP": "ج.م",
    "JOD": "د.أ",
    "KWD": "د.ك",
    "OMR": "ر.ع",
    "QAR": "ر.ق",
    "SAR": "ر.س",
}
