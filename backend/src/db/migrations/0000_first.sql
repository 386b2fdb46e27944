CREATE TABLE "cash_entries" (
	"companyId" integer NOT NULL,
	"id" text collate "C" NOT NULL,
	"stamp" timestamp(3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"userId" text NOT NULL,
	"number" text,
	"direction" text NOT NULL,
	"amount" numeric(24, 2) NOT NULL,
	"customerId" text,
	"customerName" text,
	"payerText" text,
	"note" text NOT NULL,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"issueDate" date NOT NULL,
	"settledDocumentIds" json NOT NULL,
	"settlements" json NOT NULL,
	CONSTRAINT "cash_entries_companyId_id_pk" PRIMARY KEY("companyId","id")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "companies_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"code" text NOT NULL,
	"signInCode" text NOT NULL,
	"erpKeyHash" text NOT NULL,
	"clock" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"name" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"taxId" text,
	"bankAccount" text,
	"currency" text NOT NULL,
	"locale" text DEFAULT 'en-GB' NOT NULL,
	"timeZone" text NOT NULL,
	"defaultPriceMode" text DEFAULT 'net' NOT NULL,
	"marginType" text DEFAULT 'normal' NOT NULL,
	"minMarginPct" numeric(26, 4) DEFAULT '0' NOT NULL,
	"adminPinHash" jsonb,
	"notDoneReasons" jsonb NOT NULL,
	CONSTRAINT "companies_signInCode_unique" UNIQUE("signInCode"),
	CONSTRAINT "companies_erpKeyHash_unique" UNIQUE("erpKeyHash")
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"companyId" integer NOT NULL,
	"id" text collate "C" NOT NULL,
	"stamp" timestamp(3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	"taxId" text,
	"address" text DEFAULT '' NOT NULL,
	"contactName" text,
	"phone" text,
	"email" text,
	"routeDay" integer,
	"creditLimit" numeric(24, 2) DEFAULT '0' NOT NULL,
	"paymentDays" integer DEFAULT 0 NOT NULL,
	"rebateGroupId" text,
	"userId" text,
	"departmentId" text,
	"formerViewers" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"balance" numeric(24, 2) DEFAULT '0' NOT NULL,
	"openItems" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"packagingBalance" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "customers_companyId_id_pk" PRIMARY KEY("companyId","id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"companyId" integer NOT NULL,
	"userId" text NOT NULL,
	"id" text NOT NULL,
	"seriesCode" text NOT NULL,
	CONSTRAINT "devices_companyId_userId_id_pk" PRIMARY KEY("companyId","userId","id"),
	CONSTRAINT "devices_companyId_seriesCode_unique" UNIQUE("companyId","seriesCode")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"companyId" integer NOT NULL,
	"id" text collate "C" NOT NULL,
	"stamp" timestamp(3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"userId" text NOT NULL,
	"number" text NOT NULL,
	"type" text NOT NULL,
	"state" text NOT NULL,
	"rejectReason" text,
	"undone" boolean NOT NULL,
	"customerId" text,
	"buyer" json,
	"warehouseId" text NOT NULL,
	"otherWarehouseId" text,
	"priceMode" text NOT NULL,
	"paymentMethod" text NOT NULL,
	"note" text NOT NULL,
	"createdAt" timestamp(3) with time zone NOT NULL,
	"issueDate" date NOT NULL,
	"dueDate" date,
	"deliveryDate" date,
	"correctsDocumentId" text,
	"correctsNumber" text,
	"replacesDocumentId" text,
	"creditedBefore" numeric(24, 2),
	"sourceDocumentIds" json,
	"fiscalised" boolean NOT NULL,
	"stockUnverified" boolean NOT NULL,
	"approvals" json NOT NULL,
	"totalNet" numeric(24, 2) NOT NULL,
	"totalVat" numeric(24, 2) NOT NULL,
	"totalGross" numeric(24, 2) NOT NULL,
	"lines" json NOT NULL,
	CONSTRAINT "documents_companyId_id_pk" PRIMARY KEY("companyId","id")
);
--> statement-breakpoint
CREATE TABLE "feed" (
	"companyId" integer NOT NULL,
	"id" bigint NOT NULL,
	"kind" text NOT NULL,
	"itemId" text NOT NULL,
	"requestHash" text NOT NULL,
	"entityId" text NOT NULL,
	"userId" text NOT NULL,
	"deviceId" text,
	"sequence" integer,
	"receivedAt" timestamp(3) with time zone NOT NULL,
	"status" text DEFAULT 'waiting' NOT NULL,
	"flags" text[] NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "feed_companyId_id_pk" PRIMARY KEY("companyId","id"),
	CONSTRAINT "feed_itemId_kind_companyId_unique" UNIQUE("itemId","kind","companyId")
);
--> statement-breakpoint
CREATE TABLE "baselines" (
	"companyId" integer NOT NULL,
	"id" text collate "C" NOT NULL,
	"stamp" timestamp(3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"value" numeric(26, 4) NOT NULL,
	"pushedAt" timestamp(3) with time zone NOT NULL,
	"includesThrough" bigint,
	CONSTRAINT "baselines_companyId_id_pk" PRIMARY KEY("companyId","id")
);
--> statement-breakpoint
CREATE TABLE "figures" (
	"companyId" integer NOT NULL,
	"id" text collate "C" NOT NULL,
	"stamp" timestamp(3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"figure" text NOT NULL,
	"ownerId" text collate "C" NOT NULL,
	"itemId" text collate "C" NOT NULL,
	"value" numeric(26, 4) NOT NULL,
	"opens" jsonb,
	CONSTRAINT "figures_companyId_id_pk" PRIMARY KEY("companyId","id")
);
--> statement-breakpoint
CREATE TABLE "movements" (
	"companyId" integer NOT NULL,
	"feedId" bigint NOT NULL,
	"figure" text NOT NULL,
	"ownerId" text collate "C" NOT NULL,
	"itemId" text collate "C" NOT NULL,
	"change" numeric(26, 4) NOT NULL,
	"isCount" boolean NOT NULL,
	"opens" jsonb,
	"acceptedAt" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "packagings" (
	"companyId" integer NOT NULL,
	"id" text collate "C" NOT NULL,
	"stamp" timestamp(3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	"depositNet" numeric(13, 4) DEFAULT '0' NOT NULL,
	CONSTRAINT "packagings_companyId_id_pk" PRIMARY KEY("companyId","id")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"companyId" integer NOT NULL,
	"id" text collate "C" NOT NULL,
	"stamp" timestamp(3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"userId" text NOT NULL,
	"formerViewers" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"name" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"startDate" date NOT NULL,
	"endDate" date,
	CONSTRAINT "plans_companyId_id_pk" PRIMARY KEY("companyId","id")
);
--> statement-breakpoint
CREATE TABLE "products" (
	"companyId" integer NOT NULL,
	"id" text collate "C" NOT NULL,
	"stamp" timestamp(3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	"sku" text,
	"barcodes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"unit" text DEFAULT 'pcs' NOT NULL,
	"vatRate" numeric(26, 4) NOT NULL,
	"netPrice" numeric(13, 4) NOT NULL,
	"costPrice" numeric(13, 4) DEFAULT '0' NOT NULL,
	"weighted" boolean DEFAULT false NOT NULL,
	"scaleCode" text,
	"categoryId" text,
	"packagingId" text,
	CONSTRAINT "products_companyId_id_pk" PRIMARY KEY("companyId","id")
);
--> statement-breakpoint
CREATE TABLE "promotions" (
	"companyId" integer NOT NULL,
	"id" text collate "C" NOT NULL,
	"stamp" timestamp(3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	"requiredItems" jsonb NOT NULL,
	"rewardType" text NOT NULL,
	"rewardValue" numeric NOT NULL,
	"rewardProductId" text,
	"validFrom" date NOT NULL,
	"validTo" date NOT NULL,
	CONSTRAINT "promotions_companyId_id_pk" PRIMARY KEY("companyId","id")
);
--> statement-breakpoint
CREATE TABLE "rebate_rules" (
	"companyId" integer NOT NULL,
	"id" text collate "C" NOT NULL,
	"stamp" timestamp(3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"rebateGroupId" text NOT NULL,
	"productId" text,
	"categoryId" text,
	"percent" numeric(26, 4) NOT NULL,
	CONSTRAINT "rebate_rules_companyId_id_pk" PRIMARY KEY("companyId","id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"tokenHash" text PRIMARY KEY NOT NULL,
	"companyId" integer NOT NULL,
	"userId" text NOT NULL,
	"expiresAt" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"accountHash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expiresAt" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"companyId" integer NOT NULL,
	"id" text collate "C" NOT NULL,
	"stamp" timestamp(3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"userId" text NOT NULL,
	"formerViewers" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"customerId" text,
	"planId" text,
	"position" integer,
	"title" text NOT NULL,
	"instructions" text DEFAULT '' NOT NULL,
	"dueDate" date NOT NULL,
	"checklist" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"reason" text,
	"reasonDetails" text,
	"notes" text DEFAULT '' NOT NULL,
	"finishedAt" timestamp(3) with time zone,
	"followUpOf" text,
	CONSTRAINT "tasks_companyId_id_pk" PRIMARY KEY("companyId","id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"companyId" integer NOT NULL,
	"id" text collate "C" NOT NULL,
	"stamp" timestamp(3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"username" text NOT NULL,
	"signInName" text NOT NULL,
	"passwordHash" text,
	"disabled" boolean DEFAULT false NOT NULL,
	"name" text,
	"warehouseId" text NOT NULL,
	"departmentId" text,
	"allDepartmentIds" text[] NOT NULL,
	"allWarehouseIds" text[] NOT NULL,
	CONSTRAINT "users_companyId_id_pk" PRIMARY KEY("companyId","id")
);
--> statement-breakpoint
CREATE TABLE "warehouses" (
	"companyId" integer NOT NULL,
	"id" text collate "C" NOT NULL,
	"stamp" timestamp(3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "warehouses_companyId_id_pk" PRIMARY KEY("companyId","id")
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_companyId_companies_id_fk" FOREIGN KEY ("companyId") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed" ADD CONSTRAINT "feed_companyId_companies_id_fk" FOREIGN KEY ("companyId") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_companyId_companies_id_fk" FOREIGN KEY ("companyId") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "cash_entries_userId_companyId_stamp_id_index" ON "cash_entries" USING btree ("userId","companyId","stamp","id");--> statement-breakpoint
CREATE INDEX "customers_companyId_stamp_id_index" ON "customers" USING btree ("companyId","stamp","id");--> statement-breakpoint
CREATE INDEX "documents_userId_companyId_stamp_id_index" ON "documents" USING btree ("userId","companyId","stamp","id");--> statement-breakpoint
CREATE INDEX "documents_number_companyId_index" ON "documents" USING btree ("number","companyId");--> statement-breakpoint
CREATE INDEX "feed_deviceId_companyId_userId_sequence_index" ON "feed" USING btree ("deviceId","companyId","userId","sequence");--> statement-breakpoint
CREATE INDEX "figures_by_owner" ON "figures" USING btree ("ownerId","companyId","figure","stamp","id");--> statement-breakpoint
CREATE INDEX "movements_feedId_companyId_index" ON "movements" USING btree ("feedId","companyId");--> statement-breakpoint
CREATE INDEX "movements_ownerId_itemId_companyId_index" ON "movements" USING btree ("ownerId","itemId","companyId");--> statement-breakpoint
CREATE INDEX "movements_not_accepted" ON "movements" USING btree ("companyId") WHERE "movements"."acceptedAt" is null;--> statement-breakpoint
CREATE INDEX "packagings_companyId_stamp_id_index" ON "packagings" USING btree ("companyId","stamp","id");--> statement-breakpoint
CREATE INDEX "plans_companyId_stamp_id_index" ON "plans" USING btree ("companyId","stamp","id");--> statement-breakpoint
CREATE INDEX "products_companyId_stamp_id_index" ON "products" USING btree ("companyId","stamp","id");--> statement-breakpoint
CREATE INDEX "promotions_companyId_stamp_id_index" ON "promotions" USING btree ("companyId","stamp","id");--> statement-breakpoint
CREATE INDEX "rebate_rules_companyId_stamp_id_index" ON "rebate_rules" USING btree ("companyId","stamp","id");--> statement-breakpoint
CREATE INDEX "sessions_companyId_userId_index" ON "sessions" USING btree ("companyId","userId");--> statement-breakpoint
CREATE INDEX "sessions_expiresAt_index" ON "sessions" USING btree ("expiresAt");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_expiresAt_index" ON "sign_in_attempts" USING btree ("expiresAt");--> statement-breakpoint
CREATE INDEX "tasks_companyId_stamp_id_index" ON "tasks" USING btree ("companyId","stamp","id");--> statement-breakpoint
CREATE INDEX "tasks_companyId_userId_customerId_index" ON "tasks" USING btree ("companyId","userId","customerId");--> statement-breakpoint
CREATE INDEX "users_companyId_stamp_id_index" ON "users" USING btree ("companyId","stamp","id");--> statement-breakpoint
CREATE INDEX "warehouses_companyId_stamp_id_index" ON "warehouses" USING btree ("companyId","stamp","id");